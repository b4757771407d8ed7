import { applyReadReceipt, listUnreadIds } from '@arnika/domain';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { sendReadReceipt } from '../../api/chat';
import { useSocketEvent } from '../../api/socket';
import { updateThread } from '../../stores/chat';
import { useConnectivity } from '../../stores/connectivity';

async function markMessagesRead(messageIds) {
  try {
    const { readAt } = await sendReadReceipt(messageIds.at(-1));
    updateThread(thread => applyReadReceipt(thread, { messageIds, readAt }));
  } catch {
    // The replies stay unread, so the receipt is sent again on reconnect.
  }
}

/** Reports the thread's replies as read while the customer is looking at the chat. */
export function useReadReceipts(thread) {
  const isFocused = useIsFocused();
  const isForeground = useConnectivity(state => state.isForeground);

  const markVisibleRepliesRead = useCallback(() => {
    const unreadIds = listUnreadIds(thread, 'agent');
    if (isFocused && isForeground && unreadIds.length > 0) {
      markMessagesRead(unreadIds);
    }
  }, [isFocused, isForeground, thread]);

  useEffect(markVisibleRepliesRead, [markVisibleRepliesRead]);
  useSocketEvent('connect', markVisibleRepliesRead);
}
