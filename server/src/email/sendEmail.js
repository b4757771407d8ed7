import { findCustomer } from '../customers/queries.js';
import { renderTemplate } from '../i18n/renderTemplate.js';
import { translateKey } from '../i18n/translateKey.js';
import { enqueueJob } from '../jobs/queue.js';

/**
 * @typedef {object} Email
 * @property {string} to
 * @property {'en'|'de'} language
 * @property {string} template The key of a translation object:
 *   `{ subject, paragraphs, highlight?, rows?: [[label, value]], button?, notes? }`.
 * @property {object} [values] Fills the template, which can also use `company`.
 *   `values.name` is used in the greeting.
 * @property {string[]} [noteKeys] Keys of further notes that apply to this e-mail.
 * @property {string} [buttonPath] The button's target, relative to PUBLIC_URL.
 * @property {object[]} [attachments] In nodemailer's format; sendEmail only.
 */

function composeContent({ config }, email) {
  const { language, template, noteKeys = [], buttonPath } = email;
  const values = { ...email.values, company: config.supplier.company };
  const t = key => translateKey(language, key, values);
  const { rows = [], notes = [], ...texts } = t(template);
  return {
    ...texts,
    rows,
    notes: [...noteKeys.map(t), ...notes],
    greeting: t(values.name ? 'email.personalGreeting' : 'email.greeting'),
    buttonUrl: buttonPath && config.publicUrl + buttonPath,
    signature: t('email.signature'),
    footer: t('email.footer'),
  };
}

function renderPlainText(content) {
  return [
    content.greeting,
    ...content.paragraphs,
    content.highlight,
    content.rows.map(([label, value]) => `${label}: ${value}`).join('\n'),
    content.buttonUrl && `${content.button}: ${content.buttonUrl}`,
    ...content.notes,
    content.signature,
    content.footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Sends an Email now. Call it from a job, so that a failure is retried. */
export async function sendEmail(context, email) {
  const content = composeContent(context, email);
  const { serviceEmail } = context.config.supplier.company;
  await context.mailer.sendMail({
    from: { name: 'Arnika', address: serviceEmail },
    to: { address: email.to },
    subject: content.subject,
    text: renderPlainText(content),
    html: renderTemplate('layouts/email', email.language, content),
    attachments: email.attachments,
  });
}

/** Queues an Email, which is sent once the transaction of db commits. */
export function enqueueEmail(db, email) {
  return enqueueJob(db, 'sendEmail', email);
}

/** Queues an Email to a customer, in their language and with their name. */
export async function enqueueCustomerEmail(db, customerId, email) {
  const customer = await findCustomer(db, customerId);
  if (customer.deletedAt) {
    return;
  }
  await enqueueEmail(db, {
    ...email,
    to: customer.email,
    language: customer.language,
    values: { ...email.values, name: customer.name },
  });
}
