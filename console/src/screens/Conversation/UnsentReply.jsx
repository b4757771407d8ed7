import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import { editReply, retryReply } from '../../stores/outbox.js';
import Bubble from './Bubble.jsx';

export default function UnsentReply({ reply }) {
  const { t } = useTranslation();
  const { body, imageUrl, refusal } = reply;
  return (
    <>
      <Bubble
        sender="agent"
        body={body}
        image={
          imageUrl && (
            <img
              className="message-image"
              src={imageUrl}
              alt={t('thread.image')}
            />
          )
        }
        captionParts={[t(refusal ? 'thread.refused' : 'thread.sending')]}
      />
      <ErrorBanner error={refusal} onRetry={() => retryReply(reply)}>
        <button
          type="button"
          className="text-button"
          onClick={() => editReply(reply)}
        >
          {t('thread.edit')}
        </button>
      </ErrorBanner>
    </>
  );
}
