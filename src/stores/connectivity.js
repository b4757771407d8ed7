import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useConnectivity = create(() => ({
  isOnline: true,
  isForeground: true,
}));

/** False while the phone has no network or the backend doesn't answer. */
export function useIsOnline() {
  return useConnectivity(state => state.isOnline);
}

export function checkReachability() {
  NetInfo.refresh();
}

/** Calls listener whenever the app is both online and in the foreground again. */
export function subscribeToResume(listener) {
  const isActive = state => state.isOnline && state.isForeground;
  return useConnectivity.subscribe((state, previousState) => {
    if (isActive(state) && !isActive(previousState)) {
      listener();
    }
  });
}

function handleNetworkState({ isConnected, isInternetReachable }) {
  if (isConnected === false || isInternetReachable === false) {
    useConnectivity.setState({ isOnline: false });
  } else if (isInternetReachable) {
    // It is null during a check, which leaves the last result standing.
    useConnectivity.setState({ isOnline: true });
  }
}

function handleAppState(appState) {
  useConnectivity.setState({ isForeground: appState !== 'background' });
  if (appState === 'active') {
    // iOS reports no network changes to an app in the background.
    checkReachability();
  }
}

/** Follows NetInfo and AppState. Returns a function that stops doing so. */
export function startConnectivityMonitor(apiUrl) {
  useConnectivity.setState(useConnectivity.getInitialState());
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(handleNetworkState);
  const appStateSubscription = AppState.addEventListener(
    'change',
    handleAppState,
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
