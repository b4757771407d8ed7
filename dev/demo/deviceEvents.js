export function listDeviceEvents() {
  return [];
}
