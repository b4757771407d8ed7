import { publishEvent } from '../realtime/events.js';

export const DEVICES_UPDATE_EVENT = 'devices:update';

/** Tells the apps of up to 200 customers to load their devices again. */
export function publishDeviceChanges(db, customerIds) {
  return publishEvent(db, DEVICES_UPDATE_EVENT, { customerIds });
}
