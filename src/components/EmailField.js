import { validateEmail } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import FormTextField from './FormTextField';

/** The `email` field of a form that sends a code. Props go to FormTextField. */
export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      validate={validateEmail}
      label={t('auth.email.label')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      returnKeyType="send"
      {...fieldProps}
    />
  );
}
