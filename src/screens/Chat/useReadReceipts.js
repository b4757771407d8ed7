import { applyReadReceipt, listUnreadIds } from '@arnika/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { sendReadReceipt } from '../../api/chat';
import { updateThread } from '../../stores/chat';
import { useConnectivity } from '../../stores/connectivity';

async function markRead(messageIds) {
  try {
    const { readAt } = await sendReadReceipt(messageIds.at(-1));
    updateThread(thread => applyReadReceipt(thread, { messageIds, readAt }));
  } catch {
    // The replies stay unread, so the catch-up after a reconnect sends it again.
  }
}

/** Reports the thread's replies as read while the customer is looking at the chat. */
export function useReadReceipts(thread) {
  const isFocused = useIsFocused();
  const isForeground = useConnectivity(state => state.isForeground);

  useEffect(() => {
    const unreadIds = listUnreadIds(thread, 'agent');
    if (isFocused && isForeground && unreadIds.length > 0) {
      markRead(unreadIds);
    }
  }, [isFocused, isForeground, thread]);
}
