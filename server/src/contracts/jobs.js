import { toBerlinDate } from '@arnika/domain';
import { activateDueContracts } from './queries.js';

export default [
  {
    name: 'activateContracts',
    cron: '0 * * * *',
    run: ({ pool, clock }) =>
      activateDueContracts(pool, toBerlinDate(clock.now())),
  },
];
