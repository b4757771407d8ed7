import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useStableCallback } from '../utils/useStableCallback';
import {
  loadResource,
  observeResource,
  useResourceCache,
} from './resourceCache';

/**
 * Server data, shown from the cache at once and refetched when the screen gains
 * focus, the app returns to the foreground or the connection returns.
 *
 * key names everything that fetchData depends on, as in `usage:month:2027-01-01`.
 * A null key fetches nothing. data is undefined until there is a first response.
 */
export function useResource(key, fetchData) {
  const entry = useResourceCache(entries => entries[key]);
  const fetchLatestData = useStableCallback(fetchData);

  const refresh = useCallback(async () => {
    if (key !== null) {
      await loadResource(key, fetchLatestData);
    }
  }, [key, fetchLatestData]);

  // A layout effect, so that key and fetchLatestData change in the same commit.
  useLayoutEffect(
    () => (key === null ? undefined : observeResource(key, fetchLatestData)),
    [key, fetchLatestData],
  );

  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  return {
    data: entry?.data,
    updatedAt: entry?.updatedAt ?? null,
    error: entry?.error ?? null,
    isSlow: entry?.isSlow ?? false,
    refresh,
  };
}
