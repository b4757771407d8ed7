import { useDocumentEvent } from './useDocumentEvent.js';

function describeKeys({ ctrlKey, metaKey, altKey, shiftKey, key }) {
  return [
    (ctrlKey || metaKey) && 'Control',
    altKey && 'Alt',
    shiftKey && 'Shift',
    key,
  ]
    .filter(Boolean)
    .join('+');
}

/** Calls handleKeys for a combination such as 'Alt+Enter', unless a dialog is open. */
export function useKeyDown(keys, handleKeys) {
  useDocumentEvent('keydown', event => {
    if (describeKeys(event) === keys && !event.target.closest('dialog')) {
      event.preventDefault();
      handleKeys();
    }
  });
}
