import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_EMAIL_COUNT = 5000;

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startInbox({ port = 0 } = {}) {
  const emails = [];
  let receivedCount = 0;

  async function storeEmail(stream, { envelope }) {
    const { subject, text, html, attachments } = await simpleParser(stream);
    const to = envelope.rcptTo[0].address;
    emails.unshift({
      id: ++receivedCount,
      to,
      subject,
      text,
      html,
      attachments,
    });
    emails.splice(MAX_EMAIL_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) =>
      storeEmail(stream, session).then(() => callback(), callback),
  });
  // A sender that is killed resets its connection, which is no fault of the inbox.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    /** Newest first; all of them without `to`. */
    listEmails: to =>
      emails.filter(
        email => !to || email.to.toLowerCase() === to.toLowerCase(),
      ),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
