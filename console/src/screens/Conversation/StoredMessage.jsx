import { formatDate } from '@arnika/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../stores/session.js';
import Bubble from './Bubble.jsx';
import MessageImage from './MessageImage.jsx';

function StoredMessage({ message }) {
  const { t, i18n } = useTranslation();
  const ownEmail = useSession(session => session.agent?.email);
  const { sender, agentEmail, body, imagePath, sentAt, readAt } = message;
  const time = formatDate(sentAt, i18n.language, 'time');
  const author = agentEmail === ownEmail ? t('thread.you') : agentEmail;
  const status = t(readAt ? 'thread.read' : 'thread.sent');

  return (
    <Bubble
      sender={sender}
      body={body}
      image={imagePath && <MessageImage imagePath={imagePath} />}
      captionParts={sender === 'agent' ? [author, time, status] : [time]}
    />
  );
}

export default memo(StoredMessage);
