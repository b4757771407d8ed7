import { addMilliseconds, MINUTE_MS } from '@arnika/domain';
import { queryRows } from '../database/query.js';

const MAX_SYNC_DELAY_MINUTES = 10;

export default async function checkDevices({ pool, clock }) {
  const backlogs = await queryRows(
    pool,
    `select vendor, count(*) as device_count from devices
     where next_sync_at < $1
     group by vendor
     order by vendor`,
    [addMilliseconds(clock.now(), -MAX_SYNC_DELAY_MINUTES * MINUTE_MS)],
  );
  return backlogs.map(
    ({ vendor, deviceCount }) =>
      `Device syncs over ${MAX_SYNC_DELAY_MINUTES} minutes late: ${deviceCount} of vendor ${vendor}`,
  );
}
