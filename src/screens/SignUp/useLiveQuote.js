import { validateQuoteRequest } from '@arnika/domain';
import { useEffect, useState } from 'react';
import { fetchQuote } from '../../api/contracts';
import { useIsOnline } from '../../stores/connectivity';

const DEBOUNCE_MS = 200;

/**
 * The `{ quote, error }` for a memoized request, or neither while it is invalid.
 * The previous answer stays, with `isLoading`, until the next one arrives.
 */
export function useLiveQuote(request) {
  const [answer, setAnswer] = useState({});
  const isOnline = useIsOnline();
  const isValid = validateQuoteRequest(request) === null;

  useEffect(() => {
    if (!isValid) {
      return undefined;
    }
    let isLatest = true;
    const timer = setTimeout(async () => {
      const result = await fetchQuote(request).then(
        quote => ({ quote }),
        error => ({ error }),
      );
      if (isLatest) {
        setAnswer({ request, ...result });
      }
    }, DEBOUNCE_MS);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [request, isValid, isOnline]);

  return isValid ? { ...answer, isLoading: answer.request !== request } : {};
}
