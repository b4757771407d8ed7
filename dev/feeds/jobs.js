import { runMeterFeed } from './meterFeed.js';
import { runPriceFeed } from './priceFeed.js';

export default [
  { name: 'runPriceFeed', cron: '*/5 * * * *', run: runPriceFeed },
  { name: 'runMeterFeed', cron: '*/5 * * * *', run: runMeterFeed },
];
