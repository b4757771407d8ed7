import { FormTextField } from '../../components';

/** A FormTextField whose text passes through formatText while it is typed or pasted. */
export default function FormattedField({
  form,
  name,
  formatText,
  ...fieldProps
}) {
  function handleChangeText(text) {
    // Reformatting an edit in the middle would move the cursor.
    const isAppended = text.startsWith(form.getValues(name));
    form.setValue(name, isAppended ? formatText(text) : text, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }

  return (
    <FormTextField
      form={form}
      name={name}
      autoCorrect={false}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}
