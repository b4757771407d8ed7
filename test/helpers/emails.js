/** The e-mails to an address whose subject matches pattern, newest first. */
export async function findEmails(server, to, pattern) {
  const emails = await server.listEmails(to);
  return emails.filter(({ subject }) => subject.match(pattern));
}
