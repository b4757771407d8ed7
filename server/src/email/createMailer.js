import nodemailer from 'nodemailer';

export function createMailer({ smtpUrl }) {
  const url = new URL(smtpUrl);
  url.searchParams.set('pool', 'true');
  url.searchParams.set('connectionTimeout', '10000');
  url.searchParams.set('socketTimeout', '30000');
  return nodemailer.createTransport(url.href);
}
