import { getNextMonthStart, toBerlinDate } from '@arnika/domain';
import {
  executeStatement,
  queryRow,
  queryRows,
  runTransaction,
} from '../database/query.js';
import { enqueueBulkEmails } from '../email/enqueueBulkEmails.js';

export async function isReadingReminderEnabled(db, customerId) {
  const reminder = await queryRow(
    db,
    'select due_on from reading_reminders where customer_id = $1',
    [customerId],
  );
  return reminder !== null;
}

export function enableReadingReminder(db, customerId, now) {
  return executeStatement(
    db,
    'insert into reading_reminders (customer_id, due_on) values ($1, $2) on conflict do nothing',
    [customerId, getNextMonthStart(toBerlinDate(now))],
  );
}

export function disableReadingReminder(db, customerId) {
  return executeStatement(
    db,
    'delete from reading_reminders where customer_id = $1',
    [customerId],
  );
}

/** Reminds each subscriber with a supplied standard meter once a month, from the 1st on. */
export function sendReadingReminders({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  return runTransaction(pool, async db => {
    const recipients = await queryRows(
      db,
      `with due as (
         update reading_reminders set due_on = $2 where due_on <= $1 returning customer_id
       )
       select email, language, name, meter_number
       from due
       join contracts using (customer_id)
       join customers on customers.id = customer_id
       where meter_type = 'standard' and confirmed_at is not null
         and start_date < $1 and (end_date is null or end_date >= $1)`,
      [today, getNextMonthStart(today)],
    );
    await enqueueBulkEmails(db, 'meters.reminderEmail', recipients);
  });
}
