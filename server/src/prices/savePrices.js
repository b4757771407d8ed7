import { toBerlinDate } from '@arnika/domain';
import { repriceDates } from '../consumption/repriceDays.js';
import { runTransaction } from '../database/query.js';
import { enqueueJob } from '../jobs/queue.js';
import { publishEvent } from '../realtime/events.js';
import { lockPricesForUpdate, upsertHourlyPrices } from './queries.js';

/**
 * Stores hourlyPrices, reprices the unsettled consumption of the days whose
 * prices changed, notifies the apps and queues the replanning of cars.
 */
export function savePrices({ pool, printProgress }, hourlyPrices) {
  return runTransaction(pool, async db => {
    await lockPricesForUpdate(db);
    const savedHours = await upsertHourlyPrices(db, hourlyPrices);
    const changedDates = new Set(
      savedHours
        .filter(hour => hour.isPriceChanged)
        .map(hour => toBerlinDate(hour.start)),
    );
    const repricedDayCount = await repriceDates(
      db,
      [...changedDates],
      printProgress,
    );
    await publishEvent(db, 'prices:update');
    await enqueueJob(db, 'replanCharging', {}, { key: 'replanCharging' });

    const newCount = savedHours.filter(hour => hour.isNew).length;
    return {
      newCount,
      changedCount: savedHours.length - newCount,
      unchangedCount: hourlyPrices.length - savedHours.length,
      repricedDayCount,
    };
  });
}
