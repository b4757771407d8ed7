import { useCallback, useState } from 'react';

/** Tracks an async function. runAction never rejects, and changes only with action. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });

  const runAction = useCallback(
    async (...actionArguments) => {
      setState({ isRunning: true, error: null });
      try {
        await action(...actionArguments);
        setState({ isRunning: false, error: null });
      } catch (error) {
        setState({ isRunning: false, error });
      }
    },
    [action],
  );

  return { ...state, runAction };
}
