import { addDays, toBerlinDate } from '@arnika/domain';
import { listPendingSwitches } from './queries.js';

const WARNING_LEAD_DAY_COUNT = 3;

export default async function checkSwitches({ pool, clock }) {
  const latestStartDate = addDays(
    toBerlinDate(clock.now()),
    WARNING_LEAD_DAY_COUNT,
  );
  const contracts = await listPendingSwitches(pool);
  return contracts
    .filter(({ startDate }) => startDate <= latestStartDate)
    .map(
      ({ id, startDate }) =>
        `Unconfirmed switch: contract ${id} has the start date ${startDate}; run "switches confirm" or "switches reject"`,
    );
}
