import { addMessages, EMPTY_THREAD, fetchThreadUpdate } from '@arnika/domain';
import { create } from 'zustand';
import { fetchHistoryPage, fetchPageAfter } from '../api/chat';
import { getResource, invalidateResources, setResource } from './resourceCache';
import { useResource } from './useResource';

const RESOURCE_KEY = 'chat';

/** The idempotencyKey of the queued message that the rate limit last refused. */
export const useChatRateLimit = create(() => ({ idempotencyKey: null }));

function getThread() {
  return getResource(RESOURCE_KEY) ?? EMPTY_THREAD;
}

async function fetchThread() {
  const applyUpdate = await fetchThreadUpdate(getThread(), {
    fetchHistoryPage,
    fetchPageAfter,
  });
  return applyUpdate(getThread());
}

/** The resource whose data is the domain's Thread. */
export function useChat() {
  return useResource(RESOURCE_KEY, fetchThread);
}

export function invalidateChat() {
  return invalidateResources(RESOURCE_KEY);
}

export function updateThread(change) {
  setResource(RESOURCE_KEY, change(getThread()));
}

export function storeMessage(message) {
  updateThread(thread => addMessages(thread, [message]));
}
