import { addDays, toBerlinDate } from '@arnika/domain';
import { queryRows } from '../database/query.js';

// Metering operators deliver a day's values on the day after.
const MAX_SILENT_DAY_COUNT = 2;
const MAX_LISTED_METER_COUNT = 50;

export default async function checkMeters({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const meters = await queryRows(
    pool,
    `select id, meter_number, last_date, count(*) over () as total_count
     from contracts,
       lateral (
         select max(date) as last_date from consumption_days
         where contract_id = contracts.id and date <= $1
       ) as delivered
     where meter_type = 'smart' and status in ('active', 'cancelled')
       and coalesce(last_date, start_date - 1) < $2
     order by last_date nulls first, meter_number
     limit $3`,
    [today, addDays(today, -MAX_SILENT_DAY_COUNT), MAX_LISTED_METER_COUNT],
  );
  const findings = meters.map(
    ({ id, meterNumber, lastDate }) =>
      `Silent meter: ${meterNumber} of contract ${id} has delivered nothing ${lastDate ? `after ${lastDate}` : 'yet'}`,
  );
  const unlistedCount = (meters[0]?.totalCount ?? 0) - meters.length;
  return unlistedCount > 0
    ? [...findings, `Silent meters: ${unlistedCount} more`]
    : findings;
}
