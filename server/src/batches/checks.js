import { addDays, formatEur, toBerlinDate } from '@arnika/domain';
import { queryRows } from '../database/query.js';
import {
  describeBatch,
  describePayments,
  describeUnwrittenBatch,
  EXPORT_COMMANDS,
} from './describeBatch.js';
import { IS_EXPORTABLE_SQL, listUnwrittenBatches } from './queries.js';

// Long enough for a statement to arrive after the four closing days of Easter.
const STATEMENT_TIMEOUT_DAYS = 5;

// booked_eur of a batch that was booked in parts stays below total_eur, so that finding expires.
const SHORTFALL_REPORT_DAYS = 30;

async function checkUnexportedPayments(db) {
  const groups = await queryRows(
    db,
    `select case method when 'sepa' then 'debit' else 'refund' end as kind,
       count(*) as payment_count, abs(sum(amount_eur)) as total_eur, min(date) as oldest_date
     from payments
     where ${IS_EXPORTABLE_SQL}
     group by method order by method`,
  );
  return groups.map(
    group =>
      `Unexported ${group.kind}s since ${group.oldestDate} (${describePayments(group)}): run "${EXPORT_COMMANDS[group.kind]} FILE"`,
  );
}

async function checkUnbookedDebits(db, today) {
  const batches = await queryRows(
    db,
    `select batches.*, count(*) as pending_count
     from payments join payment_batches as batches on batches.id = batch_id
     where status = 'pending' and execution_date < $1
     group by batches.id order by execution_date`,
    [addDays(today, -STATEMENT_TIMEOUT_DAYS)],
  );
  return batches.map(
    batch =>
      `No statement contains ${batch.pendingCount} of batch ${describeBatch(batch)}: check that the bank has the file, and run "bank import FILE"`,
  );
}

async function checkBookedAmounts(db, today) {
  const batches = await queryRows(
    db,
    `select batches.*, sum(amount_eur) - booked_eur as missing_eur
     from payment_batches as batches join payments on batch_id = batches.id
     where kind = 'debit' and booked_eur < total_eur and execution_date >= $1
       and status = 'succeeded'
     group by batches.id having sum(amount_eur) > booked_eur order by execution_date`,
    [addDays(today, -SHORTFALL_REPORT_DAYS)],
  );
  return batches.map(
    batch =>
      `The bank booked ${formatEur(batch.missingEur, 'en')} too little for batch ${describeBatch(batch)}: run "payments mark-failed" for each debit that it rejected`,
  );
}

export default async function checkBatches({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  return [
    ...(await checkUnexportedPayments(pool)),
    ...(await listUnwrittenBatches(pool)).map(describeUnwrittenBatch),
    ...(await checkUnbookedDebits(pool, today)),
    ...(await checkBookedAmounts(pool, today)),
  ];
}
