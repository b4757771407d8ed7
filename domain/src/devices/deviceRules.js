export const MAX_DEVICE_NAME_LENGTH = 40;

/** Whether a contract, or null, allows connecting and controlling devices. */
export function canUseDevices(contract) {
  return contract?.meterType === 'smart' && contract.status !== 'ended';
}

/** A violation unless name can be a device's name. */
export function validateDeviceName(name) {
  return name.trim() ? null : { code: 'VALUE_REQUIRED', field: 'name' };
}
