import AsyncStorage from '@react-native-async-storage/async-storage';

// Raise this when a response changes shape; entries of other versions are deleted.
const CACHE_VERSION = 1;
const CACHE_PREFIX = 'resource:';
const VERSION_PREFIX = `${CACHE_PREFIX}${CACHE_VERSION}:`;

// With MAX_ENTRY_COUNT in resourceCache.js this bounds the cache's size.
const MAX_ENTRY_LENGTH = 100_000;

// The server has every cached value, so a storage failure loses nothing.
function reportStorageError(error) {
  console.warn(`Resource cache storage failed: ${error.message}`);
}

async function listStorageKeys() {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter(storageKey => storageKey.startsWith(CACHE_PREFIX));
}

/** Resolves to { [key]: { data, updatedAt } }. */
export async function readStoredEntries() {
  const isCurrent = storageKey => storageKey.startsWith(VERSION_PREFIX);
  try {
    const storageKeys = await listStorageKeys();
    await AsyncStorage.removeMany(storageKeys.filter(key => !isCurrent(key)));
    const jsonByKey = await AsyncStorage.getMany(storageKeys.filter(isCurrent));
    return Object.fromEntries(
      Object.entries(jsonByKey).map(([storageKey, json]) => [
        storageKey.slice(VERSION_PREFIX.length),
        JSON.parse(json),
      ]),
    );
  } catch (error) {
    reportStorageError(error);
    return {};
  }
}

export function storeEntry(key, entry) {
  const json = JSON.stringify(entry);
  if (json.length > MAX_ENTRY_LENGTH) {
    removeStoredEntry(key);
  } else {
    AsyncStorage.setItem(VERSION_PREFIX + key, json).catch(reportStorageError);
  }
}

export function removeStoredEntry(key) {
  AsyncStorage.removeItem(VERSION_PREFIX + key).catch(reportStorageError);
}
