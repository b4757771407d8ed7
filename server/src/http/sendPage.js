import { renderTemplate } from '../i18n/renderTemplate.js';
import { getRequestLanguage } from './getRequestLanguage.js';

/** Answers with server/templates/<name>.eta in the request's language. */
export function sendPage(reply, name, data) {
  return reply
    .type('text/html; charset=utf-8')
    .send(renderTemplate(name, getRequestLanguage(reply.request), data));
}
