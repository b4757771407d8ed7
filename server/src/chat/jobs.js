import { claimDueUnreadEmails } from '../conversations/conversationState.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';

// The app's socket is closed in the background, so nothing else would tell the customer.
function sendUnreadReplyEmails({ pool, clock }) {
  return runTransaction(pool, async db => {
    for (const { customerId } of await claimDueUnreadEmails(db, clock.now())) {
      await enqueueCustomerEmail(db, customerId, {
        template: 'chat.unreadReplyEmail',
      });
    }
  });
}

export default [
  {
    name: 'sendUnreadReplyEmails',
    cron: '*/5 * * * *',
    run: sendUnreadReplyEmails,
  },
];
