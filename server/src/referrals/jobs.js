import { resolveDueReferrals } from './resolveReferrals.js';

export default [
  { name: 'resolveDueReferrals', cron: '0 * * * *', run: resolveDueReferrals },
];
