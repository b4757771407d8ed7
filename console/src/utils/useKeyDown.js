import { useEffect, useEffectEvent } from 'react';

function describeKeys({ ctrlKey, metaKey, altKey, key }) {
  return [(ctrlKey || metaKey) && 'Control', altKey && 'Alt', key]
    .filter(Boolean)
    .join('+');
}

/** Calls handleKeys for a combination such as 'Alt+Enter', unless a dialog is open. */
export function useKeyDown(keys, handleKeys) {
  const onKeys = useEffectEvent(handleKeys);
  useEffect(() => {
    function handleKeyDown(event) {
      if (describeKeys(event) === keys && !event.target.closest('dialog')) {
        event.preventDefault();
        onKeys();
      }
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [keys]);
}
