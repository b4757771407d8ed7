import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A zustand store that is saved in AsyncStorage under storageKey.
 * restoreState in src/startup.js loads it before the first screen renders.
 */
export function createPersistedStore(storageKey, initialState) {
  return create(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: storedState => ({ ...initialState, ...storedState }),
    }),
  );
}
