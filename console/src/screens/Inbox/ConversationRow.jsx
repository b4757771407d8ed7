import { formatDate, toBerlinDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar.jsx';
import { useNowMs } from '../../stores/clock.js';
import { getConversationHref } from '../../stores/selection.js';
import WaitingPill from './WaitingPill.jsx';

export default function ConversationRow({
  ref,
  conversation,
  isSelected,
  isTabStop,
}) {
  const { t, i18n } = useTranslation();
  const nowMs = useNowMs();
  const { lastSender, lastBody, lastSentAt, unreadCount, waitingSince } =
    conversation;
  const name = conversation.name ?? conversation.email;
  const text = lastBody || t('inbox.photo');
  const isToday = toBerlinDate(lastSentAt) === toBerlinDate(nowMs);

  return (
    <li>
      <a
        ref={ref}
        className="conversation-row"
        href={getConversationHref(conversation.customerId)}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        data-has-unread={unreadCount > 0}
      >
        <Avatar name={name} />
        <span className="conversation-row-text">
          <b className="single-line">{name}</b>
          <time className="caption" dateTime={lastSentAt}>
            {formatDate(lastSentAt, i18n.language, isToday ? 'time' : 'date')}
          </time>
          <span className="conversation-preview single-line">
            {lastSender === 'agent' ? t('inbox.replyPreview', { text }) : text}
          </span>
          {waitingSince && <WaitingPill waitingSince={waitingSince} />}
          {unreadCount > 0 && (
            <span
              className="unread-count"
              role="img"
              aria-label={t('inbox.unreadCount', { count: unreadCount })}
            >
              {unreadCount}
            </span>
          )}
        </span>
      </a>
    </li>
  );
}
