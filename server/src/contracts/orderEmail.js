import {
  addDays,
  getBillingYear,
  getWithdrawalDeadline,
  listDebitDates,
} from '@arnika/domain';
import { sendEmail } from '../email/sendEmail.js';
import { renderTemplate } from '../i18n/renderTemplate.js';
import { translateKey } from '../i18n/translateKey.js';
import { enqueueJob } from '../jobs/queue.js';

// BGB §312f: the terms must reach the customer on a durable medium, which a link is not.
const ATTACHED_PAGE_NAMES = ['terms', 'withdrawal'];

/**
 * Queues the order confirmation. With its deposit plan and mandate it is also
 * the SEPA pre-notification.
 */
export function enqueueOrderEmail(
  db,
  { customer, contract, quote, paymentMethod },
) {
  const billingYear = getBillingYear(contract, contract.startDate);
  return enqueueJob(db, 'sendOrderEmail', {
    to: customer.email,
    language: customer.language,
    template: 'contracts.orderEmail',
    values: {
      ...contract,
      name: customer.name,
      tariffName: translateKey(
        customer.language,
        `contracts.tariffName.${contract.tariff}`,
      ),
      workPrice: translateKey(
        customer.language,
        `contracts.workPrice.${contract.tariff}`,
        contract,
      ),
      depositEur: quote.depositEur,
      firstDebitDate: listDebitDates(billingYear)[0],
      yearEndDate: addDays(billingYear.end, -1),
      withdrawalDeadline: getWithdrawalDeadline(contract),
      last4: paymentMethod.last4,
      mandateReference: paymentMethod.mandateReference,
    },
    noteKeys: [
      `deposit.collectionNote.${paymentMethod.type}`,
      `contracts.tariffNote.${contract.tariff}`,
    ],
  });
}

/** The job behind enqueueOrderEmail. */
export function sendOrderEmail(context, email) {
  const { language } = email;
  const attachments = ATTACHED_PAGE_NAMES.map(name => ({
    filename: `${translateKey(language, `legal.titles.${name}`)}.html`,
    content: renderTemplate('legal/page', language, {
      name,
      html: context.config.supplier.legalPages[language][name],
    }),
  }));
  return sendEmail(context, { ...email, attachments });
}
