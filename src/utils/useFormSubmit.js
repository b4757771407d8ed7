import { showFormError } from './showFormError';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns [submitForm, isSubmitting] for a react-hook-form form. submitForm
 * validates, calls saveValues(values) once per tap, and shows its failure.
 */
export function useFormSubmit(form, saveValues) {
  return useAsyncAction(
    () => form.handleSubmit(saveValues)(),
    error => showFormError(form, error),
  );
}
