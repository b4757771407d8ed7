import { useController } from 'react-hook-form';
import { translateViolation } from '../i18n/errorMessages';
import TextField from './TextField';

/**
 * A TextField bound to the field `name` of form, the result of useForm.
 * validate(text, formValues) returns a domain violation or null. With nextName,
 * the return key moves on to that field.
 */
export default function FormTextField({
  form,
  name,
  validate,
  nextName,
  ...fieldProps
}) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (text, values) => translateViolation(validate?.(text, values)),
    },
  });
  const nextFieldProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      returnKeyType="done"
      {...nextFieldProps}
      {...fieldProps}
    />
  );
}
