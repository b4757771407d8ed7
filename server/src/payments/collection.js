import { toBerlinDate } from '@arnika/domain';
import { enqueueJobs } from '../jobs/queue.js';

/** Queues the payment of an issued invoice that is due, or its refund. */
export async function enqueueCollection(db, invoice, now) {
  const { id, totalEur, dueOn } = invoice;
  if (totalEur < 0 || (totalEur > 0 && dueOn <= toBerlinDate(now))) {
    await enqueueJobs(db, 'collectInvoice', [
      { payload: { invoiceId: id }, key: `collectInvoice:${id}` },
    ]);
  }
}
