import { getDeliveryDayCount } from '@arnika/domain';
import { enqueueCustomerEmail, enqueueEmail } from '../email/sendEmail.js';
import { translateKey } from '../i18n/translateKey.js';

const FULFILMENT_LANGUAGE = 'de';

function getEmailValues(order, language) {
  const { number, createdAt, deliveryAddress, voucherEur, totalEur } = order;
  const lineTexts = order.lines.map(line =>
    translateKey(language, 'store.emailLine', {
      ...line,
      name: line.name[language],
    }),
  );
  if (voucherEur > 0) {
    lineTexts.push(
      translateKey(language, 'store.emailVoucherLine', {
        amountEur: -voucherEur,
      }),
    );
  }
  return {
    number,
    createdAt,
    deliveryAddress,
    totalEur,
    lineList: lineTexts.join('\n'),
    deliveryTime: translateKey(language, 'store.deliveryTime', {
      count: getDeliveryDayCount(order.lines),
    }),
  };
}

/** Queues the customer's confirmation (BGB §312f) and the order for the operator's fulfilment. */
export async function enqueueOrderEmails(db, config, { order, customer }) {
  await enqueueCustomerEmail(db, customer.id, {
    template: 'store.confirmationEmail',
    values: getEmailValues(order, customer.language),
    noteKeys: [
      order.totalEur > 0 ? 'store.invoiceNote' : 'store.coveredNote',
      'store.withdrawal.right',
      'store.withdrawal.consequences',
      'store.withdrawal.form',
    ],
  });
  await enqueueEmail(db, {
    to: config.supplier.company.fulfilmentEmail,
    language: FULFILMENT_LANGUAGE,
    template: 'store.fulfilmentEmail',
    values: {
      ...getEmailValues(order, FULFILMENT_LANGUAGE),
      email: customer.email,
    },
  });
}
