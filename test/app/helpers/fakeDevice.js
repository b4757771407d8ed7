/* eslint-env jest */
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** Drives the Jest mocks of NetInfo, AppState, Linking and the back button. */
export function createFakeDevice({ initialUrl = null }) {
  const events = new EventEmitter();
  let networkState = { isConnected: true, isInternetReachable: true };

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  function emit(eventName, payload) {
    return act(async () => events.emit(eventName, payload));
  }

  AppState.addEventListener.mockImplementation(subscribe);
  Linking.addEventListener.mockImplementation(subscribe);
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  NetInfo.addEventListener.mockImplementation(listener => {
    listener(networkState);
    return subscribe('network', listener).remove;
  });

  return {
    setConnected(isConnected) {
      networkState = { isConnected, isInternetReachable: isConnected };
      return emit('network', networkState);
    },
    moveToBackground: () => emit('change', 'background'),
    moveToForeground: () => emit('change', 'active'),
    openLink: url => emit('url', { url }),
    pressAndroidBack: () =>
      act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  };
}
