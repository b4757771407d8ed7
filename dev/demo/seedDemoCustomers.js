import { toBerlinDate, toBerlinInstant } from '@arnika/domain';
import { runDueJobs } from '../backend/runJobs.js';
import { listChatEvents } from './chatEvents.js';
import { listContractEvents } from './contractEvents.js';
import { listCustomerEvents } from './customerEvents.js';
import { listDeviceEvents } from './deviceEvents.js';
import { listPaymentEvents } from './paymentEvents.js';
import { listPriceCapEvents } from './priceCapEvents.js';
import { listRewardEvents } from './rewardEvents.js';

/**
 * @typedef {object} DemoEvent
 * @property {string} date Today or earlier.
 * @property {(context: object, customers: object) => Promise<unknown>} run
 *   customers holds each signed-up test login's customer, with its `contract`.
 */

function listEvents(today) {
  const events = [
    listCustomerEvents,
    listContractEvents,
    listPaymentEvents,
    listPriceCapEvents,
    listDeviceEvents,
    listChatEvents,
    listRewardEvents,
  ].flatMap(listAreaEvents => listAreaEvents(today));
  return events.sort((first, second) => first.date.localeCompare(second.date));
}

/**
 * Replays the demo customers' history on the dev clock, through the real use
 * cases and jobs, and leaves the clock at the real time.
 */
export async function seedDemoCustomers(context, jobs) {
  const today = toBerlinDate(new Date());
  const customers = {};
  let currentDate = null;
  for (const { date, run } of listEvents(today)) {
    if (date !== currentDate) {
      currentDate = date;
      await context.clock.set(
        date < today ? toBerlinInstant(date, '10:00') : new Date(),
      );
      await runDueJobs(context, jobs);
    }
    await run(context, customers);
  }
  await context.clock.set(new Date());
  await runDueJobs(context, jobs);
}
