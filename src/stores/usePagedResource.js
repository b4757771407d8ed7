import { useState } from 'react';
import { useAsyncAction } from '../utils/useAsyncAction';
import { getResource, setResource } from './resourceCache';
import { useResource } from './useResource';

function appendPage(list, page) {
  return {
    ...list,
    items: [...list.items, ...page.items],
    nextCursor: page.nextCursor,
    pageCount: list.pageCount + 1,
  };
}

async function fetchPages(fetchPage, pageCount) {
  let list = { ...(await fetchPage(undefined)), pageCount: 1 };
  while (list.nextCursor && list.pageCount < pageCount) {
    list = appendPage(list, await fetchPage(list.nextCursor));
  }
  return list;
}

/**
 * useResource for a { items, nextCursor } list. fetchPage(cursor) gets undefined
 * for the first page. data.items holds every loaded page, and a refresh fetches
 * all of them again, so that the list keeps its scroll position.
 */
export function usePagedResource(key, fetchPage) {
  const resource = useResource(key, () =>
    fetchPages(fetchPage, getResource(key)?.pageCount ?? 1),
  );
  const [loadMoreError, setLoadMoreError] = useState(null);

  const [loadMore, isLoadingMore] = useAsyncAction(async () => {
    const cursor = getResource(key)?.nextCursor;
    if (!cursor) {
      return;
    }
    setLoadMoreError(null);
    const page = await fetchPage(cursor);
    // A refresh in the meantime may have moved the end of the list.
    if (getResource(key)?.nextCursor === cursor) {
      setResource(key, list => appendPage(list, page));
    }
  }, setLoadMoreError);

  return { ...resource, loadMore, isLoadingMore, loadMoreError };
}
