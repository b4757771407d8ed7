/* eslint-env jest */
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** Drives the Jest mocks of NetInfo, AppState, Linking and the back button. */
export function createFakeDevice({ initialUrl = null }) {
  const events = new EventEmitter();
  let networkState = { isConnected: true, isInternetReachable: true };

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  function emitEvent(eventName, payload) {
    return act(async () => events.emit(eventName, payload));
  }

  AppState.addEventListener.mockImplementation(addListener);
  Linking.addEventListener.mockImplementation(addListener);
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  NetInfo.addEventListener.mockImplementation(listener => {
    listener(networkState);
    return addListener('network', listener).remove;
  });

  return {
    setConnected(isConnected) {
      networkState = { isConnected, isInternetReachable: isConnected };
      return emitEvent('network', networkState);
    },
    moveToBackground: () => emitEvent('change', 'background'),
    moveToForeground: () => emitEvent('change', 'active'),
    openLink: url => emitEvent('url', { url }),
    pressAndroidBack: () =>
      act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  };
}
