import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './createPersistedStore';

async function restoreFromVersion1(storedState, options) {
  await AsyncStorage.setItem(
    'example',
    JSON.stringify({ state: storedState, version: 1 }),
  );
  const store = createPersistedStore({ storageKey: 'example', ...options });
  await store.persist.rehydrate();
  return store.getState();
}

test('gives a field that the stored state lacks its initial value', async () => {
  const state = await restoreFromVersion1(
    { lowCt: 25 },
    { version: 1, initialState: { lowCt: null, highCt: null } },
  );

  expect(state).toEqual({ lowCt: 25, highCt: null });
});

test('migrates the state of an older version', async () => {
  const state = await restoreFromVersion1(
    { limitCt: 25 },
    {
      version: 2,
      migrate: ({ limitCt }) => ({ lowCt: limitCt }),
      initialState: { lowCt: null },
    },
  );

  expect(state).toEqual({ lowCt: 25 });
});
