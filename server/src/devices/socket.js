import { getCustomerRoom } from '../realtime/rooms.js';
import { DEVICES_UPDATE_EVENT } from './deviceEvents.js';

export default async function registerDeviceSocket(app) {
  app.events.on(DEVICES_UPDATE_EVENT, ({ customerIds }) => {
    for (const customerId of customerIds) {
      app.io.to(getCustomerRoom(customerId)).emit(DEVICES_UPDATE_EVENT, {});
    }
  });
}
