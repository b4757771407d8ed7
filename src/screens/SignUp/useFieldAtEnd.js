import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { translateViolation } from '../../i18n/errorMessages';

/**
 * Binds a control at the end of a step to form, as `{ value, error, onChange }`.
 * It can't take the focus like a text field, so an error scrolls it into view.
 */
export function useFieldAtEnd({ form, name, validate, scrollRef }) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (value, values) => translateViolation(validate(value, values)),
    },
  });
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollRef.current?.scrollToEnd(),
  }));
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
}
