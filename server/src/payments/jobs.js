import { chargeCard } from './cards.js';
import {
  collectInvoice,
  enqueueDueCollections,
  enqueuePendingCharges,
} from './collection.js';
import { notifyFailedPayment } from './paymentResults.js';

export default [
  {
    name: 'enqueueDueCollections',
    cron: '10 * * * *',
    run: enqueueDueCollections,
  },
  {
    name: 'enqueuePendingCharges',
    cron: '*/5 * * * *',
    run: enqueuePendingCharges,
  },
  { name: 'collectInvoice', run: collectInvoice },
  { name: 'chargeCard', run: chargeCard },
  { name: 'notifyFailedPayment', run: notifyFailedPayment },
];
