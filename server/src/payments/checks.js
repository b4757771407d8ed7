import { addDays, toBerlinDate } from '@arnika/domain';
import { queryRow } from '../database/query.js';
import { IS_WITHHELD_REFUND_SQL } from '../refunds/queries.js';

// A credit must be paid out within two weeks (EnWG §40c).
const PENDING_PAYMENT_CHECKS = [
  {
    description: 'Card payments without a result from the processor',
    conditionSql: "method = 'card'",
    timeoutDays: 1,
  },
  {
    description: "Refunds that wait for the customer's IBAN",
    conditionSql: 'payment_method_id is null',
    timeoutDays: 14,
  },
  {
    description: "Refunds withheld because of the customer's failed payment",
    conditionSql: IS_WITHHELD_REFUND_SQL,
    timeoutDays: 7,
  },
];

async function checkPendingPayments(db, check, today) {
  const { paymentCount, oldestDate, invoiceNumbers } = await queryRow(
    db,
    `select count(*) as payment_count, min(date) as oldest_date,
       (array_agg(number order by number))[1:10] as invoice_numbers
     from payments join invoices on invoices.id = invoice_id
     where payments.status = 'pending' and date < $1 and ${check.conditionSql}`,
    [addDays(today, -check.timeoutDays)],
  );
  return paymentCount > 0
    ? `${check.description}: ${paymentCount} since ${oldestDate}, starting with invoices ${invoiceNumbers.join(', ')}`
    : null;
}

export default async function checkPayments({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const findings = await Promise.all(
    PENDING_PAYMENT_CHECKS.map(check =>
      checkPendingPayments(pool, check, today),
    ),
  );
  return findings.filter(Boolean);
}
