/* eslint-env jest */
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
// Jest has no native animation driver, so faded-in content would stay invisible.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

// The mocked ScrollView has no native view, whose handle the bottom sheet needs.
jest
  .spyOn(require('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(() => 1);

// React records a stack trace for each element. At Jest's limit of 100 frames
// that is a third of the rendering time.
Error.stackTraceLimit = 10;

// The preset's jest.fn would record each of the scheduler's millions of calls.
performance.now = Date.now;

configure({ asyncUtilTimeout: 15_000 });

// Responses from a real server arrive at any time, so act() cannot wrap them.
// Tests wait for their effects with findBy queries and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
