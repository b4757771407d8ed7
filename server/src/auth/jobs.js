import { deleteExpiredRateLimits } from '../security/rateLimits.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredCodes, sendCodeEmail } from './verificationCodes.js';

async function deleteExpiredCredentials({ pool, clock }) {
  const now = clock.now();
  await deleteExpiredSessions(pool, now);
  await deleteExpiredCodes(pool, now);
  await deleteExpiredRateLimits(pool, now);
}

export default [
  { name: 'sendCodeEmail', run: sendCodeEmail },
  {
    name: 'deleteExpiredCredentials',
    cron: '17 * * * *',
    run: deleteExpiredCredentials,
  },
];
