import { create } from 'zustand';
import { getNow } from './clock';
import {
  readStoredEntries,
  removeStoredEntry,
  storeEntry,
} from './resourceStorage';

const MAX_ENTRY_COUNT = 50;
const SLOW_REQUEST_MS = 2500;

/** { [key]: { data, updatedAt, error, isSlow } }. Screens call useResource. */
export const useResourceCache = create(() => ({}));

// The one request per key whose response may still be written.
const pendingRequests = new Map();

// A { key, fetchData } for each mounted useResource.
const observers = new Set();

function updateEntry(key, changes) {
  useResourceCache.setState(entries => ({
    [key]: { ...entries[key], ...changes },
  }));
}

function removeEntries(keys) {
  const entries = { ...useResourceCache.getState() };
  for (const key of keys) {
    delete entries[key];
    removeStoredEntry(key);
  }
  useResourceCache.setState(entries, true);
}

function findObserver(key) {
  return [...observers].find(observer => observer.key === key);
}

function evictOldestEntries() {
  const entries = Object.entries(useResourceCache.getState());
  if (entries.length <= MAX_ENTRY_COUNT) {
    return;
  }
  const oldestKeys = entries
    .filter(([key]) => !findObserver(key))
    .sort(([, a], [, b]) => (a.updatedAt ?? 0) - (b.updatedAt ?? 0))
    .map(([key]) => key);
  removeEntries(oldestKeys.slice(0, entries.length - MAX_ENTRY_COUNT));
}

function writeData(key, data) {
  // Most refetches change nothing, and the same reference re-renders nothing.
  const cachedData = getResource(key);
  const isUnchanged = JSON.stringify(data) === JSON.stringify(cachedData);
  const entry = {
    data: isUnchanged ? cachedData : data,
    updatedAt: getNow().getTime(),
  };
  updateEntry(key, { ...entry, error: null, isSlow: false });
  storeEntry(key, entry);
  evictOldestEntries();
}

/** Fetches a resource, or joins its running request. Never rejects. */
export function loadResource(key, fetchData) {
  if (pendingRequests.has(key)) {
    return pendingRequests.get(key);
  }
  const skipIfSuperseded = applyResult => result => {
    if (pendingRequests.get(key) === request) {
      applyResult(result);
    }
  };
  const slowTimer = setTimeout(
    skipIfSuperseded(() => updateEntry(key, { isSlow: true })),
    SLOW_REQUEST_MS,
  );
  const request = fetchData()
    .then(
      skipIfSuperseded(data => writeData(key, data)),
      skipIfSuperseded(error => updateEntry(key, { error, isSlow: false })),
    )
    .then(skipIfSuperseded(() => pendingRequests.delete(key)))
    .finally(() => clearTimeout(slowTimer));
  pendingRequests.set(key, request);
  return request;
}

/** Keeps a resource cached and refetches it when invalidated, until stopped. */
export function observeResource(key, fetchData) {
  const observer = { key, fetchData };
  observers.add(observer);
  return () => {
    observers.delete(observer);
  };
}

/** A resource's cached data, or undefined. */
export function getResource(key) {
  return useResourceCache.getState()[key]?.data;
}

/**
 * Writes data that a mutation or a socket event delivered. A function receives
 * the cached data and returns the new data; it is skipped if there is none.
 */
export function setResource(key, dataOrUpdater) {
  if (typeof dataOrUpdater !== 'function') {
    writeData(key, dataOrUpdater);
  } else if (getResource(key) !== undefined) {
    writeData(key, dataOrUpdater(getResource(key)));
  }
  // A running request may have been answered before this change: repeat it.
  const wasPending = pendingRequests.delete(key);
  const observer = findObserver(key);
  if (wasPending && observer) {
    loadResource(key, observer.fetchData);
  }
}

/**
 * Refetches the mounted resources whose key starts with keyPrefix, and resolves
 * when they have settled. The others are refetched when a screen next shows them.
 */
export async function invalidateResources(keyPrefix = '') {
  for (const key of pendingRequests.keys()) {
    if (key.startsWith(keyPrefix)) {
      pendingRequests.delete(key);
    }
  }
  await Promise.all(
    [...observers]
      .filter(({ key }) => key.startsWith(keyPrefix))
      .map(({ key, fetchData }) => loadResource(key, fetchData)),
  );
}

export function clearResources() {
  pendingRequests.clear();
  removeEntries(Object.keys(useResourceCache.getState()));
}

export async function restoreResources() {
  pendingRequests.clear();
  useResourceCache.setState(await readStoredEntries(), true);
}
