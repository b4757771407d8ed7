import {
  PayloadTooLargeError,
  RequestError,
  ValidationError,
} from '../errors.js';
import { translateKey } from '../i18n/translateKey.js';
import { getRequestLanguage } from './getRequestLanguage.js';
import { sendPage } from './sendPage.js';

function toRequestError(error, logger) {
  if (error instanceof RequestError) {
    return error;
  }
  // Fastify's own refusals, such as malformed JSON or an oversized body.
  if (error.statusCode === 413) {
    return new PayloadTooLargeError();
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ValidationError({ code: 'REQUEST_MALFORMED' });
  }
  logger.error(error, 'Request failed');
  return new RequestError(500, { code: 'SERVER_ERROR' });
}

/**
 * What a client is told about any error, over HTTP or a socket:
 * `{ statusCode, code, message, field? }`. Logs an unexpected error.
 */
export function describeError(error, language, logger) {
  const { statusCode, code, field, values } = toRequestError(error, logger);
  const message = translateKey(language, `errors.${code}`, values);
  return { statusCode, code, message, field };
}

export function handleError(error, request, reply) {
  const language = getRequestLanguage(request);
  const { statusCode, ...body } = describeError(error, language, request.log);
  reply.code(statusCode);
  if (error.retryAfterSeconds) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  const isPageRequest = request.headers.accept?.startsWith('text/html');
  return isPageRequest ? sendPage(reply, 'error', body) : reply.send(body);
}
