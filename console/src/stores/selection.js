import { useSyncExternalStore } from 'react';

// The open conversation is in the URL, so that it survives a reload and can be shared.

function subscribeToHash(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

function getSelectedCustomerId() {
  return /^#\/([\da-f-]{36})$/.exec(window.location.hash)?.[1] ?? null;
}

/** Without customerId it is the link to the list alone. */
export function getConversationHref(customerId = '') {
  return `#/${customerId}`;
}

export function selectConversation(customerId) {
  window.location.hash = getConversationHref(customerId);
}

export function useSelectedCustomerId() {
  return useSyncExternalStore(subscribeToHash, getSelectedCustomerId);
}
