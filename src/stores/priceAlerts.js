import { create } from 'zustand';
import { createPersistedStore } from './createPersistedStore';
import { useCustomer } from './session';

const NO_THRESHOLDS = { lowCt: null, highCt: null };

/** { [customerId]: { lowCt, highCt } }. A threshold of null is off. */
export const useThresholdsByCustomer = createPersistedStore({
  storageKey: 'priceAlerts',
  version: 1,
  initialState: {},
});

/** The phone's notification permission; null until it has been read. */
export const useNotificationPermission = create(() => ({ permission: null }));

/** Returns [thresholds, updateThresholds] of the logged-in customer. */
export function usePriceAlertThresholds() {
  const customerId = useCustomer()?.id;
  const thresholds = useThresholdsByCustomer(
    state => state[customerId] ?? NO_THRESHOLDS,
  );
  const updateThresholds = changes =>
    useThresholdsByCustomer.setState({
      [customerId]: { ...thresholds, ...changes },
    });
  return [thresholds, updateThresholds];
}
