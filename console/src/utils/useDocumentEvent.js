import { useEffect, useEffectEvent } from 'react';

/** Calls handleEvent for each such event anywhere on the page. */
export function useDocumentEvent(eventName, handleEvent) {
  const onEvent = useEffectEvent(handleEvent);
  useEffect(() => {
    const listener = event => onEvent(event);
    document.addEventListener(eventName, listener);
    return () => document.removeEventListener(eventName, listener);
  }, [eventName]);
}
