import { EMPTY_THREAD } from '@arnika/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  ResourceView,
  Screen,
  StaleNotice,
} from '../../components';
import { useChat, useChatRateLimit } from '../../stores/chat';
import { useQueueItems } from '../../stores/offlineQueue';
import Composer from './Composer';
import { listThreadRows } from './listThreadRows';
import MessageList from './MessageList';
import { useReadReceipts } from './useReadReceipts';

function EmptyThread({ chat }) {
  const { t } = useTranslation();
  return chat.data ? (
    <EmptyState
      icon="forum-outline"
      title={t('chat.empty.title')}
      message={t('chat.empty.message')}
    />
  ) : (
    <ResourceView resource={chat} skeletonHeights={[64, 88, 64]} />
  );
}

export default function ChatScreen() {
  const { t } = useTranslation();
  const chat = useChat();
  const thread = chat.data ?? EMPTY_THREAD;
  const queueItems = useQueueItems('chatMessage');
  const isRateLimited = useChatRateLimit(({ idempotencyKey }) =>
    queueItems.some(item => item.idempotencyKey === idempotencyKey),
  );
  const rows = useMemo(
    () => listThreadRows(thread, queueItems),
    [thread, queueItems],
  );
  const hasRows = rows.length > 0;

  useReadReceipts(thread);

  return (
    <Screen
      title={t('chat.title')}
      isScrollable={!hasRows}
      onRefresh={chat.refresh}
      footer={
        <>
          <StaleNotice resource={chat} offlineNote={t('chat.offline')} />
          {isRateLimited && (
            <Banner tone="warning" message={t('chat.rateLimited')} />
          )}
          <Composer />
        </>
      }
    >
      {hasRows ? (
        <MessageList rows={rows} olderCursor={thread.olderCursor} />
      ) : (
        <EmptyThread chat={chat} />
      )}
    </Screen>
  );
}
