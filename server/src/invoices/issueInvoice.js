import { randomUUID } from 'node:crypto';
import {
  addDays,
  calculateInvoiceTerms,
  sumEur,
  toBerlinDate,
  VAT_RATE_PCT,
} from '@arnika/domain';
import { findCustomer } from '../customers/queries.js';
import { enqueueJob, JOB_PRIORITY } from '../jobs/queue.js';
import { enqueueCollection } from '../payments/collection.js';
import { findDefaultPaymentMethod } from '../payments/paymentMethods.js';
import { consumeInvoiceCredits, lockInvoiceCredits } from './invoiceCredits.js';
import { insertInvoice } from './queries.js';

/**
 * What an invoice says, fixed when it is issued.
 * @typedef {object} InvoiceContent
 * @property {'en'|'de'} language
 * @property {{ name: string, street: string, postcode: string, city: string }} recipient
 * @property {number} contractNumber
 * @property {{ type: string, last4: string, mandateReference: string|null }} paymentMethod
 * @property {object[]} lines The domain's InvoiceLine.
 * @property {number} vatRatePct
 * @property {number} remainingCreditEur The credit that carries forward.
 * @property {object} [settlement] Of an annual or final invoice.
 * @property {string} [orderNumber] Of a store invoice.
 */

// Rendering a PDF blocks the event loop, and with it whichever transaction holds
// the number counter. A billing run therefore issues first and renders afterwards.
const DELIVERY_PRIORITY = JOB_PRIORITY.bulk + 1;

async function loadCustomerSnapshot(db, contract) {
  const { customerId, contractNumber, street, postcode, city } = contract;
  const { name, language } = await findCustomer(db, customerId);
  const { type, last4, mandateReference } = await findDefaultPaymentMethod(
    db,
    customerId,
  );
  return {
    language,
    recipient: { name, street, postcode, city },
    contractNumber,
    paymentMethod: { type, last4, mandateReference },
  };
}

/**
 * Issues the domain's InvoiceDraft in the transaction of db: applies credit,
 * queues its PDF, e-mail and collection, and numbers it last. Commit soon
 * afterwards, because other invoices wait for their numbers until then.
 */
export async function issueInvoice(db, contract, draft, now) {
  const { customerId } = contract;
  const { kind, period, ...details } = draft;
  const today = toBerlinDate(now);
  const invoiceId = randomUUID();

  const credits = await lockInvoiceCredits(db, customerId);
  const creditEur = sumEur(credits.map(credit => credit.remainingEur));
  const terms = calculateInvoiceTerms(draft, { creditEur, today });
  await consumeInvoiceCredits(db, credits, terms.creditAppliedEur);

  const content = {
    ...(await loadCustomerSnapshot(db, contract)),
    ...details,
    vatRatePct: VAT_RATE_PCT,
    remainingCreditEur: sumEur([creditEur, -terms.creditAppliedEur]),
  };
  await enqueueJob(
    db,
    'deliverInvoice',
    { customerId, invoiceId },
    { priority: DELIVERY_PRIORITY },
  );
  await enqueueCollection(db, { ...terms, id: invoiceId }, now);
  return insertInvoice(db, {
    ...terms,
    id: invoiceId,
    customerId,
    contractId: contract.id,
    kind,
    periodStart: period.start,
    periodEnd: addDays(period.end, -1),
    issuedOn: today,
    content,
  });
}
