import { ApiError } from '../api/ApiError';
import i18n from './index';

/**
 * The sentence for a domain validator's violation. For null it is undefined,
 * which react-hook-form's `validate` takes as valid.
 */
export function translateViolation(violation) {
  return violation
    ? i18n.t(`errors.${violation.code}`, violation.values)
    : undefined;
}

/** The sentence that the customer sees for any thrown error. */
export function translateError(error) {
  if (!(error instanceof ApiError) || !error.code) {
    return i18n.t('common.errors.unexpected');
  }
  return error.isNetworkError ? i18n.t('common.errors.network') : error.message;
}
