import { setTimeout } from 'node:timers/promises';
import { CUSTOMERS_ROOM, getCustomerRoom } from '../realtime/rooms.js';

// Each event causes a GET /prices, so the rate is limited to 500 sockets a second.
const BATCH_SIZE = 10;
const BATCH_DELAY_MS = 20;

export default async function registerPriceEvents(app) {
  // A changed cap concerns one customer; an import concerns all.
  app.events.on('prices:update', async ({ customerId }) => {
    const room = customerId ? getCustomerRoom(customerId) : CUSTOMERS_ROOM;
    const sockets = await app.io.in(room).fetchSockets();
    while (sockets.length > 0) {
      sockets
        .splice(0, BATCH_SIZE)
        .forEach(socket => socket.emit('prices:update', {}));
      await setTimeout(BATCH_DELAY_MS, null, { ref: false });
    }
  });
}
