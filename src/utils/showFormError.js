import { showErrorToast } from './toasts';

/**
 * Shows a 422 at its field of a react-hook-form form, and any other error as a
 * toast. A field counts as part of the form if it has a default value.
 */
export function showFormError(form, error) {
  const { status, field, message } = error;
  if (status === 422 && field && form.getValues(field) !== undefined) {
    form.setError(field, { type: 'server', message }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
}
