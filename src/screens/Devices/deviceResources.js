import { fetchCharges, fetchDevices } from '../../api/devices';
import { useSocketEvent } from '../../api/socket';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources, setResource } from '../../stores/resourceCache';
import { usePagedResource } from '../../stores/usePagedResource';
import { useResource } from '../../stores/useResource';
import { isReachable } from './deviceDisplay';

const DEVICES_KEY = 'devices';

export function useDevices() {
  return useResource(DEVICES_KEY, fetchDevices);
}

/** One device of useDevices; canControl needs both it and the phone online. */
export function useDevice(deviceId) {
  const resource = useDevices();
  const isOnline = useIsOnline();
  const device = resource.data?.items.find(({ id }) => id === deviceId);
  const canControl = isOnline && device !== undefined && isReachable(device);
  return { resource, device, canControl };
}

export function useCharges(deviceId) {
  return usePagedResource(`${DEVICES_KEY}:${deviceId}:charges`, cursor =>
    fetchCharges(deviceId, cursor),
  );
}

export function reloadDevices() {
  return invalidateResources(DEVICES_KEY);
}

/** Follows what the server reports about devices, whichever screen is open. */
export function useDeviceUpdates() {
  useSocketEvent('devices:update', reloadDevices);
  // Events that were emitted while the socket was down are not repeated.
  useSocketEvent('connect', reloadDevices);
}

export function setCachedDevices(deviceList) {
  setResource(DEVICES_KEY, deviceList);
}

export function updateCachedDevice(deviceId, changes) {
  setResource(DEVICES_KEY, deviceList => ({
    ...deviceList,
    items: deviceList.items.map(device =>
      device.id === deviceId ? { ...device, ...changes } : device,
    ),
  }));
}
