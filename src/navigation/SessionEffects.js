import { useEffect } from 'react';
import { useSocketEvent } from '../api/socket';
import { useChatSync } from '../screens/Chat/useChatSync';
import { useDeviceUpdates } from '../screens/Devices/deviceResources';
import { usePriceAlertScheduling } from '../screens/Prices/usePriceAlertScheduling';
import { subscribeToResume } from '../stores/connectivity';
import { syncLanguage } from '../stores/language';
import { cancelQueueRetry, flushQueue } from '../stores/queueDelivery';
import { recordContractExists, updateCustomer } from '../stores/session';
import { useHome } from '../stores/useHome';

function sendOfflineChanges() {
  flushQueue();
  syncLanguage();
}

function useOfflineChangeDelivery() {
  useSocketEvent('connect', sendOfflineChanges);
  useEffect(() => {
    sendOfflineChanges();
    const unsubscribe = subscribeToResume(sendOfflineChanges);
    return () => {
      unsubscribe();
      cancelQueueRetry();
    };
  }, []);
}

/** Follows changes made on another phone or by support. */
function useSessionRefresh() {
  const { data: home } = useHome();
  useEffect(() => {
    if (home) {
      updateCustomer(home.customer);
    }
    if (home?.contract) {
      recordContractExists();
    }
  }, [home]);
}

/** Mounted while a customer is logged in, whichever screen is open. */
export default function SessionEffects() {
  useOfflineChangeDelivery();
  useSessionRefresh();
  useChatSync();
  useDeviceUpdates();
  usePriceAlertScheduling();
  return null;
}
