import { useSyncExternalStore } from 'react';

function subscribeToFocus(listener) {
  window.addEventListener('focus', listener);
  window.addEventListener('blur', listener);
  return () => {
    window.removeEventListener('focus', listener);
    window.removeEventListener('blur', listener);
  };
}

export function useHasWindowFocus() {
  return useSyncExternalStore(subscribeToFocus, () => document.hasFocus());
}
