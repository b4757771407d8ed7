import { findCustomer } from '../customers/queries.js';
import { sendEmail } from '../email/sendEmail.js';
import { describeInvoice, getInvoiceFileName } from './describeInvoice.js';
import { loadInvoicePdf } from './loadInvoicePdf.js';
import { findInvoice } from './queries.js';

function listNoteKeys({ creditAppliedEur, content }) {
  return [
    content.settlement?.isEstimated && 'invoice.emailNotes.estimate',
    creditAppliedEur > 0 && 'invoice.emailNotes.credit',
  ].filter(Boolean);
}

/** Stores an invoice's PDF and e-mails it. For a direct debit, that is the pre-notification. */
export async function deliverInvoice(context, { customerId, invoiceId }) {
  const invoice = await findInvoice(context.pool, { customerId, invoiceId });
  const pdf = await loadInvoicePdf(context, invoice);
  const { email, name, deletedAt } = await findCustomer(
    context.pool,
    customerId,
  );
  if (deletedAt) {
    return;
  }
  const { number, dueOn, totalEur, creditAppliedEur, content } = invoice;
  const { outcome, ...texts } = describeInvoice(
    invoice,
    context.config.supplier.company,
  );
  await sendEmail(context, {
    to: email,
    language: content.language,
    template: `invoice.emails.${outcome}`,
    values: {
      ...texts,
      name,
      number,
      dueOn,
      creditAppliedEur,
      amountEur: Math.abs(totalEur),
    },
    noteKeys: listNoteKeys(invoice),
    attachments: [{ filename: getInvoiceFileName(invoice), content: pdf }],
  });
}
