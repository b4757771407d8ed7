import { enqueueJobs } from '../jobs/queue.js';

/**
 * Queues template, at bulk priority and in one statement, for each recipient
 * `{ email, language, ...values }`.
 */
export function enqueueBulkEmails(db, template, recipients) {
  return enqueueJobs(
    db,
    'sendEmail',
    recipients.map(({ email, language, ...values }) => ({
      payload: { to: email, language, template, values },
    })),
  );
}
