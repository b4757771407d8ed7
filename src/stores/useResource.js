import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStableCallback } from '../utils/useStableCallback';
import { useIsOnline } from './connectivity';
import {
  loadResource,
  observeResource,
  useResourceCache,
} from './resourceCache';

function selectResourceState(entry = {}, isOnline) {
  const { data, updatedAt = null, error = null, isSlow = false } = entry;
  const isStale = !isOnline || error !== null || isSlow;
  return { data, error, isSlow, updatedAt: isStale ? updatedAt : null };
}

/**
 * Server data, shown from the cache at once and refetched when the screen gains
 * focus, the app returns to the foreground or the connection returns.
 *
 * key names everything that fetchData depends on, as in `usage:month:2027-01-01`.
 * A null key fetches nothing. data is undefined until there is a first response.
 * updatedAt is null unless data is stale, so that a refetch with an unchanged
 * response doesn't re-render the caller.
 */
export function useResource(key, fetchData) {
  const isOnline = useIsOnline();
  const state = useResourceCache(
    useShallow(entries => selectResourceState(entries[key], isOnline)),
  );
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

  return { ...state, refresh };
}
