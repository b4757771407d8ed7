import { addDays, toBerlinDate } from '@arnika/domain';
import { queryRows } from '../database/query.js';

const CHARGE_TIMEOUT_DAYS = 1;

// A credit must be paid out within two weeks (EnWG §40c).
const REFUND_TIMEOUT_DAYS = 14;

const DESCRIPTIONS = {
  card: 'Card payments without a result from the processor',
  transfer: "Refunds that wait for the customer's IBAN",
};

export default async function checkPayments({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const groups = await queryRows(
    pool,
    `select method, count(*) as payment_count, min(date) as oldest_date,
       (array_agg(number order by number))[1:10] as invoice_numbers
     from payments join invoices on invoices.id = invoice_id
     where payments.status = 'pending'
       and ((method = 'card' and date < $1) or (payment_method_id is null and date < $2))
     group by method order by method`,
    [
      addDays(today, -CHARGE_TIMEOUT_DAYS),
      addDays(today, -REFUND_TIMEOUT_DAYS),
    ],
  );
  return groups.map(
    ({ method, paymentCount, oldestDate, invoiceNumbers }) =>
      `${DESCRIPTIONS[method]}: ${paymentCount} since ${oldestDate}, starting with invoices ${invoiceNumbers.join(', ')}`,
  );
}
