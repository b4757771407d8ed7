import {
  addHistoryPage,
  addMessages,
  applyReadReceipt,
  EMPTY_THREAD,
  fetchThreadUpdate,
  listUnreadIds,
} from '@arnika/domain';
import { create } from 'zustand';
import { fetchHistoryPage, fetchPageAfter } from '../api/conversations.js';
import { sendSocketRequest } from '../api/socket.js';
import { resetOnSessionEnd } from './session.js';

// The Thread of each conversation that was opened, by customerId.
const useThreads = create(() => ({}));

resetOnSessionEnd(useThreads);

function getThread(customerId) {
  return useThreads.getState()[customerId];
}

function updateThread(customerId, change) {
  const thread = getThread(customerId);
  if (thread) {
    useThreads.setState({ [customerId]: change(thread) });
  }
}

export function useThread(customerId) {
  return useThreads(threads => threads[customerId] ?? EMPTY_THREAD);
}

export function storeMessage(message) {
  updateThread(message.customerId, thread => addMessages(thread, [message]));
}

export function storeReadReceipt(receipt) {
  updateThread(receipt.customerId, thread => applyReadReceipt(thread, receipt));
}

export async function loadThread(customerId) {
  const thread = getThread(customerId) ?? EMPTY_THREAD;
  useThreads.setState({ [customerId]: thread });
  const applyUpdate = await fetchThreadUpdate(thread, {
    fetchHistoryPage: () => fetchHistoryPage(customerId),
    fetchPageAfter: after => fetchPageAfter(customerId, after),
  });
  updateThread(customerId, applyUpdate);
}

export async function loadOlderMessages(customerId) {
  const { olderCursor } = getThread(customerId);
  const page = await fetchHistoryPage(customerId, olderCursor);
  updateThread(customerId, thread => addHistoryPage(thread, page));
}

export async function sendReadReceipt(customerId, thread) {
  const messageIds = listUnreadIds(thread, 'customer');
  if (messageIds.length === 0) {
    return;
  }
  try {
    const { readAt } = await sendSocketRequest('message:read', {
      customerId,
      upToId: messageIds.at(-1),
    });
    storeReadReceipt({ customerId, messageIds, readAt });
  } catch {
    // The messages stay unread, so the next change of the thread sends it again.
  }
}
