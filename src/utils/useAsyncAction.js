import { useRef, useState } from 'react';
import { logUnexpectedError } from '../api/ApiError';
import { showErrorToast } from './toasts';
import { useStableCallback } from './useStableCallback';

/**
 * Returns [runAction, isBusy] for a button's request. runAction ignores calls
 * while it is busy, and passes a failure to onError.
 */
export function useAsyncAction(action, onError = showErrorToast) {
  const [isBusy, setIsBusy] = useState(false);
  // A double tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  const runAction = useStableCallback(async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      logUnexpectedError(error);
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  });

  return [runAction, isBusy];
}
