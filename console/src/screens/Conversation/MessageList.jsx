import { isFirstMessageOfDay, listUnsentItems } from '@arnika/domain';
import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import LoadMoreButton from '../../components/LoadMoreButton.jsx';
import Spinner from '../../components/Spinner.jsx';
import { useUnsentReplies } from '../../stores/outbox.js';
import {
  loadOlderMessages,
  sendReadReceipt,
  useThread,
} from '../../stores/threads.js';
import { useHasWindowFocus } from '../../utils/useHasWindowFocus.js';
import DaySeparator from './DaySeparator.jsx';
import StoredMessage from './StoredMessage.jsx';
import UnsentReply from './UnsentReply.jsx';
import './messages.css';

export default function MessageList({ customerId, hasLoadFailed }) {
  const { t } = useTranslation();
  const scrollerRef = useRef(null);
  const hasWindowFocus = useHasWindowFocus();
  const thread = useThread(customerId);
  const { messages, fetchedMessageId, olderCursor } = thread;
  const unsentReplies = listUnsentItems(thread, useUnsentReplies(customerId));
  const newestUnsentKey = unsentReplies.at(-1)?.idempotencyKey;

  useEffect(() => {
    if (hasWindowFocus) {
      sendReadReceipt(customerId, thread);
    }
  }, [hasWindowFocus, customerId, thread]);

  useEffect(() => {
    if (newestUnsentKey) {
      // The scroller is reversed, so 0 is its bottom.
      scrollerRef.current.scrollTop = 0;
    }
  }, [newestUnsentKey]);

  return (
    <div
      ref={scrollerRef}
      className="message-scroller"
      role="log"
      aria-label={t('thread.label')}
      tabIndex={0}
    >
      <div className="message-list">
        {fetchedMessageId === null && !hasLoadFailed && <Spinner />}
        {olderCursor && (
          <LoadMoreButton
            key={olderCursor}
            label={t('thread.loadOlder')}
            loadPage={() => loadOlderMessages(customerId)}
          />
        )}
        {messages.map((message, index) => (
          <Fragment key={message.id}>
            {isFirstMessageOfDay(message, messages[index - 1]) && (
              <DaySeparator sentAt={message.sentAt} />
            )}
            <StoredMessage message={message} />
          </Fragment>
        ))}
        {unsentReplies.map(reply => (
          <UnsentReply key={reply.idempotencyKey} reply={reply} />
        ))}
      </div>
    </div>
  );
}
