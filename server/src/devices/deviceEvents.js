import { publishEvent } from '../realtime/events.js';

export const DEVICES_UPDATE_EVENT = 'devices:update';

/** Notifies customers' apps. NOTIFY's payload limit allows 200 customerIds. */
export function publishDeviceChanges(db, customerIds) {
  return publishEvent(db, DEVICES_UPDATE_EVENT, { customerIds });
}
