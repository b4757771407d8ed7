import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  clearResources,
  getResource,
  invalidateResources,
  loadResource,
  observeResource,
  restoreResources,
  setResource,
  useResourceCache,
} from './resourceCache';

function startRequest(key) {
  let resolveResponse;
  const request = loadResource(
    key,
    () =>
      new Promise(resolve => {
        resolveResponse = resolve;
      }),
  );
  return {
    async respond(data) {
      resolveResponse(data);
      await request;
    },
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await restoreResources();
});

test('restores fetched data after a restart', async () => {
  await loadResource('home', async () => ({ amountEur: 80 }));
  useResourceCache.setState({}, true);

  await restoreResources();

  expect(getResource('home')).toEqual({ amountEur: 80 });
});

test('keeps cached data when a refresh fails', async () => {
  setResource('home', { amountEur: 80 });

  await loadResource('home', () => Promise.reject(new Error('timeout')));

  expect(useResourceCache.getState().home).toMatchObject({
    data: { amountEur: 80 },
    error: { message: 'timeout' },
  });
});

test('shares one request between simultaneous loads', async () => {
  const fetchHome = jest.fn(async () => 'home');

  await Promise.all([
    loadResource('home', fetchHome),
    loadResource('home', fetchHome),
  ]);

  expect(fetchHome).toHaveBeenCalledTimes(1);
});

test('ignores an older response that arrives after a newer one', async () => {
  const olderRequest = startRequest('home');
  invalidateResources('home');
  await startRequest('home').respond('newer');

  await olderRequest.respond('older');

  expect(getResource('home')).toBe('newer');
});

test('ignores a response that was requested before setResource', async () => {
  const request = startRequest('home');
  setResource('home', 'saved');

  await request.respond('older');

  expect(getResource('home')).toBe('saved');
});

test('ignores a response that arrives after the cache was cleared', async () => {
  const request = startRequest('home');
  clearResources();

  await request.respond('previous customer');

  expect(getResource('home')).toBeUndefined();
});

test('removes cleared resources from storage', async () => {
  setResource('home', 'previous customer');

  clearResources();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('refetches only the observed resources with the invalidated prefix', async () => {
  const stopUsage = observeResource('usage:day', async () => 'new usage');
  const stopHome = observeResource('home', async () => 'new home');

  await invalidateResources('usage');
  stopUsage();
  stopHome();

  expect([getResource('usage:day'), getResource('home')]).toEqual([
    'new usage',
    undefined,
  ]);
});

test('marks a request as slow after 2.5 seconds', () => {
  startRequest('home');

  jest.advanceTimersByTime(2500);

  expect(useResourceCache.getState().home.isSlow).toBe(true);
});

test('evicts the oldest unobserved resource beyond 50', async () => {
  const stopObserving = observeResource('day:0', jest.fn());

  for (let index = 0; index <= 50; index += 1) {
    setResource(`day:${index}`, index);
    jest.advanceTimersByTime(1);
  }
  stopObserving();
  await restoreResources();

  expect(['day:0', 'day:1', 'day:2'].map(getResource)).toEqual([
    0,
    undefined,
    2,
  ]);
});

test('deletes entries of another cache version', async () => {
  await AsyncStorage.setItem('resource:0:home', '{"data":1,"updatedAt":1}');

  await restoreResources();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
