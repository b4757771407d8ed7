import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A zustand store that is saved in AsyncStorage under storageKey.
 * restoreState in src/startup.js loads it before the first screen renders.
 *
 * A new field needs only its initial value. For any other change to a released
 * format, raise version and pass migrate(storedState, storedVersion).
 */
export function createPersistedStore({
  storageKey,
  version,
  migrate,
  initialState,
}) {
  return create(
    persist(() => initialState, {
      name: storageKey,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: storedState => ({ ...initialState, ...storedState }),
    }),
  );
}
