import { sendReadingReminders } from './readingReminders.js';
import { enqueueReadingRequests, requestReading } from './readingRequests.js';

export default [
  {
    name: 'enqueueReadingRequests',
    cron: '5 * * * *',
    run: enqueueReadingRequests,
  },
  { name: 'requestReading', run: requestReading },
  {
    name: 'sendReadingReminders',
    cron: '5 7-18 * * *',
    run: sendReadingReminders,
  },
];
