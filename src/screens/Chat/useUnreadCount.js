import { EMPTY_THREAD, listUnreadIds } from '@arnika/domain';
import { useChat } from '../../stores/chat';

/** The number of replies that the customer has not read. */
export function useUnreadCount() {
  const { data: thread = EMPTY_THREAD } = useChat();
  return listUnreadIds(thread, 'agent').length;
}
