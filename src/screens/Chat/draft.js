import { createPersistedStore } from '../../stores/createPersistedStore';
import { useSession } from '../../stores/session';

// Like the offline queue, the draft outlives a session, for its own customer only.
const useDraft = createPersistedStore('chatDraft', {
  customerId: null,
  body: '',
});

function getCustomerId() {
  return useSession.getState().customer?.id;
}

function getOwnBody({ customerId, body }) {
  return customerId === getCustomerId() ? body : '';
}

export function restoreDraft() {
  return useDraft.persist.rehydrate();
}

export function useDraftBody() {
  return useDraft(getOwnBody);
}

export function setDraftBody(body) {
  useDraft.setState({ customerId: getCustomerId(), body });
}

/** Puts an unsent text in front of whatever has been typed since. */
export function prependToDraft(body) {
  const typedBody = getOwnBody(useDraft.getState());
  setDraftBody([body, typedBody].filter(Boolean).join('\n'));
}
