import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fetchConversations } from '../api/conversations.js';
import { resetOnSessionEnd } from './session.js';

export const useConversations = create(() => ({
  // Every conversation that was fetched or pushed, by customerId.
  byId: {},
  // The fetched pages: { search, customerIds, nextCursor }.
  list: null,
  error: null,
}));

resetOnSessionEnd(useConversations);

let latestRequest;

/** Stores conversations, unless a later revision is already there. */
export function storeConversations(conversations) {
  const byId = { ...useConversations.getState().byId };
  for (const conversation of conversations) {
    const { customerId, revision } = conversation;
    if (revision >= (byId[customerId]?.revision ?? 0)) {
      byId[customerId] = conversation;
    }
  }
  useConversations.setState({ byId });
}

async function loadPage({ search, customerIds, nextCursor: cursor }) {
  const request = { search, cursor };
  latestRequest = request;
  try {
    const { items, nextCursor } = await fetchConversations(request);
    if (request === latestRequest) {
      storeConversations(items);
      const pageIds = items.map(item => item.customerId);
      useConversations.setState({
        list: { search, customerIds: [...customerIds, ...pageIds], nextCursor },
        error: null,
      });
    }
  } catch (error) {
    if (request === latestRequest) {
      useConversations.setState({ error });
    }
  }
}

export function loadFirstPage(search) {
  return loadPage({ search, customerIds: [] });
}

export async function loadNextPage() {
  const { list } = useConversations.getState();
  // Scrolling the previous results must not cancel a new search.
  if (list.search === latestRequest.search) {
    await loadPage(list);
  }
}

/** Starts over, because any conversation may have changed while the socket was down. */
export function reloadConversations(search) {
  useConversations.setState(useConversations.getInitialState());
  return loadFirstPage(search);
}

// The server's order. Only answered conversations have a negative sortKey.
function compareSortKeys(first, second) {
  return Math.sign(second) - Math.sign(first) || first - second;
}

function listVisibleConversations({ byId, list }) {
  if (!list) {
    return [];
  }
  const isWithinPages = ({ sortKey }) =>
    !list.nextCursor || compareSortKeys(sortKey, Number(list.nextCursor)) <= 0;
  const isMatch = ({ customerId }) => list.customerIds.includes(customerId);
  return Object.values(byId)
    .filter(list.search ? isMatch : isWithinPages)
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
}

export function useVisibleConversations() {
  return useConversations(useShallow(listVisibleConversations));
}

/** The unanswered conversations of the list as '3', as '50+' if more may follow, or null. */
export function useWaitingCountText() {
  return useConversations(state => {
    const { length } = listVisibleConversations(state).filter(
      conversation => conversation.waitingSince,
    );
    if (state.list?.nextCursor > 0) {
      return `${length}+`;
    }
    return length > 0 ? String(length) : null;
  });
}
