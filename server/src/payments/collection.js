import { toBerlinDate } from '@arnika/domain';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { enqueueJobs } from '../jobs/queue.js';
import { startRefund } from '../refunds/startRefund.js';
import { findDefaultPaymentMethod } from './paymentMethods.js';
import {
  findInvoiceById,
  insertPayment,
  listPendingCardPayments,
  listUncollectedInvoices,
} from './queries.js';

function enqueueInvoices(db, invoices) {
  const jobs = invoices.map(({ id }) => ({
    payload: { invoiceId: id },
    key: `collectInvoice:${id}`,
  }));
  return enqueueJobs(db, 'collectInvoice', jobs);
}

function enqueueCharges(db, payments) {
  const jobs = payments.map(({ id }) => ({
    payload: { paymentId: id },
    key: `chargeCard:${id}`,
  }));
  return enqueueJobs(db, 'chargeCard', jobs);
}

/** Queues the payment of an issued invoice that is due, or its refund. */
export async function enqueueCollection(db, invoice, now) {
  const { totalEur, dueOn } = invoice;
  if (totalEur < 0 || (totalEur > 0 && dueOn <= toBerlinDate(now))) {
    await enqueueInvoices(db, [invoice]);
  }
}

/** Queues the invoices that have fallen due since they were issued. */
export async function enqueueDueCollections({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  await enqueueInvoices(pool, await listUncollectedInvoices(pool, today));
}

/** Queues the charges that were interrupted, or that the processor left pending. */
export async function enqueuePendingCharges({ pool }) {
  await enqueueCharges(pool, await listPendingCardPayments(pool));
}

/** Starts an open invoice's first payment. After a failure, only the customer retries. */
export function collectInvoice({ pool, clock }, { invoiceId }) {
  const today = toBerlinDate(clock.now());
  return runTransaction(pool, async db => {
    const { customerId } = await findInvoiceById(db, invoiceId);
    await lockCustomer(db, customerId);
    const invoice = await findInvoiceById(db, invoiceId);
    if (invoice.status !== 'open') {
      return;
    }
    const paymentMethod = await findDefaultPaymentMethod(db, customerId);
    if (invoice.totalEur < 0) {
      const accountId = paymentMethod.type === 'sepa' ? paymentMethod.id : null;
      await startRefund(db, { invoiceId, accountId }, today);
      return;
    }
    const payment = await insertPayment(db, {
      invoiceId,
      method: paymentMethod.type,
      paymentMethodId: paymentMethod.id,
      date: today,
    });
    if (payment?.method === 'card') {
      await enqueueCharges(db, [payment]);
    }
  });
}
