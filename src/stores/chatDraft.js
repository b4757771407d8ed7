import { createPersistedStore } from './createPersistedStore';
import { useSession } from './session';

// The draft outlives an expired session, for its own customer only.
export const useChatDraft = createPersistedStore({
  storageKey: 'chatDraft',
  version: 1,
  initialState: {
    customerId: null,
    body: '',
  },
});

function getCustomerId() {
  return useSession.getState().customer?.id;
}

function getOwnBody({ customerId, body }) {
  return customerId === getCustomerId() ? body : '';
}

export function useDraftBody() {
  return useChatDraft(getOwnBody);
}

export function setDraftBody(body) {
  useChatDraft.setState({ customerId: getCustomerId(), body });
}

/** Puts an unsent text in front of whatever has been typed since. */
export function prependToDraft(body) {
  const typedBody = getOwnBody(useChatDraft.getState());
  setDraftBody([body, typedBody].filter(Boolean).join('\n'));
}
