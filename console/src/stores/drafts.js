import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { resetOnSessionEnd } from './session.js';

/** The text of each conversation's draft, by customerId. It survives a reload. */
export const useDraftBodies = create(
  persist(() => ({}), {
    name: 'arnika-console-drafts',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

/** Each draft's image as a data URL, which would not fit into sessionStorage. */
export const useDraftImages = create(() => ({}));

resetOnSessionEnd(useDraftBodies);
resetOnSessionEnd(useDraftImages);

export function setDraftBody(customerId, body) {
  useDraftBodies.setState({ [customerId]: body });
}

export function setDraftImage(customerId, imageUrl) {
  useDraftImages.setState({ [customerId]: imageUrl });
}

/** Puts an unsent reply in front of whatever has been typed since. */
export function restoreDraft({ customerId, body, imageUrl }) {
  const typedBody = useDraftBodies.getState()[customerId];
  setDraftBody(customerId, [body, typedBody].filter(Boolean).join('\n'));
  if (imageUrl) {
    setDraftImage(customerId, imageUrl);
  }
}
