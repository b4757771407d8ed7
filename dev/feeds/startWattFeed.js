import { LIVE_WATTS_INTERVAL_MS, toBerlinDate } from '@arnika/domain';
import { queryRows } from '../../server/src/database/query.js';
import { saveWatts } from '../../server/src/liveWatts/saveWatts.js';
import { getNoise } from './curves.js';

const MIN_WATTS = 200;
const MAX_WATTS = 900;
const MAX_STEP_WATTS = 90;

/** The next value of a random walk, given noise from 0 to 1. */
export function getNextWatts(watts, noise) {
  const nextWatts =
    (watts ?? (MIN_WATTS + MAX_WATTS) / 2) + (2 * noise - 1) * MAX_STEP_WATTS;
  return Math.round(Math.min(MAX_WATTS, Math.max(MIN_WATTS, nextWatts)));
}

async function sendWatts(context) {
  const now = context.clock.now();
  const stepIndex = Math.floor(now / LIVE_WATTS_INTERVAL_MS);
  const meters = await queryRows(
    context.pool,
    `select assignment.meter_number, recent_watts[cardinality(recent_watts)] as watts
     from meter_assignments as assignment
     join contracts on contracts.id = assignment.contract_id
     left join live_watts using (customer_id)
     where meter_type = 'smart' and period @> $1::date`,
    [toBerlinDate(now)],
  );
  await saveWatts(
    context,
    meters.map(({ meterNumber, watts }) => ({
      meterNumber,
      watts: getNextWatts(watts, getNoise(`watts ${meterNumber} ${stepIndex}`)),
    })),
  );
}

/** Sends every supplied smart meter's power now and then every ten seconds. */
export function startWattFeed(context) {
  const startSending = () =>
    sendWatts(context).catch(error =>
      context.logger.warn(`Watt feed failed: ${error.message}`),
    );
  let sending = startSending();
  const timer = setInterval(
    () => (sending = startSending()),
    LIVE_WATTS_INTERVAL_MS,
  );
  return {
    async stop() {
      clearInterval(timer);
      await sending;
    },
  };
}
