import { client } from './client';

// The server waits for the vendor, for up to three calls in a row.
const VENDOR_CALL = { timeout: 30_000 };

export function fetchDevices() {
  return client.get('/devices');
}

export function syncDevice(deviceId) {
  return client.post(`/devices/${deviceId}/refresh`, {}, VENDOR_CALL);
}

export function renameDevice(deviceId, name) {
  return client.patch(`/devices/${deviceId}`, { name });
}

export function removeDevice(deviceId) {
  return client.delete(`/devices/${deviceId}`, VENDOR_CALL);
}

export function startVendorSignIn(vendor) {
  return client.post('/device-links/authorizations', { vendor });
}

export function finishVendorSignIn({ state, code }) {
  return client.post('/device-links', { state, code }, VENDOR_CALL);
}

export function saveClimate(deviceId, { mode, targetC }) {
  return client.put(
    `/devices/${deviceId}/state`,
    { mode, targetC },
    VENDOR_CALL,
  );
}

export function saveSchedule(deviceId, entries) {
  return client.put(`/devices/${deviceId}/schedule`, { entries });
}

export function saveChargePlan(deviceId, { readyBy, targetPct }) {
  return client.put(
    `/devices/${deviceId}/plan`,
    { readyBy, targetPct },
    VENDOR_CALL,
  );
}

export function deleteChargePlan(deviceId) {
  return client.delete(`/devices/${deviceId}/plan`, VENDOR_CALL);
}

export function startImmediateCharging(deviceId) {
  return client.put(`/devices/${deviceId}/plan/override`, {}, VENDOR_CALL);
}

export function returnToChargePlan(deviceId) {
  return client.delete(`/devices/${deviceId}/plan/override`, VENDOR_CALL);
}

export function fetchCharges(deviceId, cursor) {
  return client.get(`/devices/${deviceId}/charges`, { params: { cursor } });
}
