import { toBerlinDate } from '@arnika/domain';
import { requireKnownMeters } from '../metering/requireKnownMeters.js';
import { appendLiveWatts, listMeterCustomers } from './queries.js';

/** Stores items, which are `{ meterNumber, watts }`, for the customers who are supplied now. */
export async function saveWatts({ pool, clock }, items) {
  const now = clock.now();
  const wattsByMeter = new Map(
    items.map(item => [item.meterNumber, Math.round(item.watts)]),
  );
  const assignments = await listMeterCustomers(
    pool,
    [...wattsByMeter.keys()],
    toBerlinDate(now),
  );
  requireKnownMeters(items, assignments);

  const values = assignments
    .filter(({ isSupplied }) => isSupplied)
    .map(({ customerId, meterNumber }) => ({
      customerId,
      watts: wattsByMeter.get(meterNumber),
    }));
  await appendLiveWatts(pool, values, now);
  return {
    storedCount: values.length,
    outsideSupplyCount: wattsByMeter.size - values.length,
  };
}
