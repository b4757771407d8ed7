import { useEffect, useState } from 'react';
import { setApiUrl } from './api/client';
import { startSocket } from './api/socket';
import { revokeLoggedOutToken } from './stores/authentication';
import { useChatDraft } from './stores/chatDraft';
import { useClock } from './stores/clock';
import {
  startConnectivityMonitor,
  subscribeToResume,
} from './stores/connectivity';
import { restoreLanguage } from './stores/language';
import { useThresholdsByCustomer } from './stores/priceAlerts';
import { useQueue } from './stores/queueItems';
import {
  clearResources,
  invalidateResources,
  restoreResources,
} from './stores/resourceCache';
import { getToken, useSession } from './stores/session';

async function restoreState(deviceLanguage) {
  await Promise.all([
    useChatDraft.persist.rehydrate(),
    useClock.persist.rehydrate(),
    useSession.persist.rehydrate(),
    useQueue.persist.rehydrate(),
    useThresholdsByCustomer.persist.rehydrate(),
    restoreLanguage(deviceLanguage),
    restoreResources(),
  ]);
  // The app may have been killed between a log-out and the cache's removal.
  if (!getToken()) {
    clearResources();
  }
}

/** Returns a function that stops the services. */
function startServices(apiUrl) {
  setApiUrl(apiUrl);
  const cleanups = [
    startConnectivityMonitor(apiUrl),
    startSocket(apiUrl),
    subscribeToResume(invalidateResources),
    subscribeToResume(revokeLoggedOutToken),
  ];
  revokeLoggedOutToken();
  return () => cleanups.forEach(cleanUp => cleanUp());
}

/** Starts the app from storage, awaiting no request. True once it can render. */
export function useStartup(platform) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let stopServices;
    restoreState(platform.getDeviceLanguage()).then(() => {
      if (isMounted) {
        stopServices = startServices(platform.apiUrl);
        setIsReady(true);
      }
    });
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [platform]);

  return isReady;
}
