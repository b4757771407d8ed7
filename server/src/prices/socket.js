import { CUSTOMERS_ROOM, getCustomerRoom } from '../realtime/rooms.js';

export default async function registerPriceEvents(app) {
  // A changed cap concerns one customer; an import concerns all.
  app.events.on('prices:update', ({ customerId }) => {
    const room = customerId ? getCustomerRoom(customerId) : CUSTOMERS_ROOM;
    app.io.to(room).emit('prices:update', {});
  });
}
