import { measureReferrals } from './measureReferrals.js';

export default [
  { name: 'measureReferrals', cron: '10 * * * *', run: measureReferrals },
];
