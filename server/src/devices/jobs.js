import { syncDueDevices } from './syncDevices.js';

export default [
  { name: 'syncDueDevices', cron: '* * * * *', run: syncDueDevices },
];
