import { getCalendarPeriod, toBerlinDate } from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { lockInvoiceCredits } from '../invoices/invoiceCredits.js';
import { issueInvoice } from '../invoices/issueInvoice.js';
import { listContractsWithRemainingCredit } from './queries.js';

async function issueCreditNote(db, contract, now) {
  const credits = await lockInvoiceCredits(db, contract.customerId);
  if (credits.length > 0) {
    const period = getCalendarPeriod('day', toBerlinDate(now));
    const draft = { kind: 'credit_note', period, lines: [] };
    await issueInvoice(db, contract, draft, now);
  }
}

/** Pays out invoice credit that arrived after a customer's final invoice. */
export async function issueCreditNotes({ pool, clock }) {
  for (const contract of await listContractsWithRemainingCredit(pool)) {
    await runTransaction(pool, db =>
      issueCreditNote(db, contract, clock.now()),
    );
  }
}
