import { normalizeEmail } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  CodeForm,
  EmailField,
  SectionCard,
  TextButton,
} from '../../components';
import { useFormSubmit } from '../../utils/useFormSubmit';

/**
 * Asks for the `email` field of form and calls onRequestCode(email), then asks
 * for the code and calls onVerify({ email, code }).
 */
export default function EmailVerificationCard({
  form,
  title,
  message,
  onRequestCode,
  onVerify,
}) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState(null);

  const [sendCode, isSending] = useFormSubmit(form, async values => {
    const email = normalizeEmail(values.email);
    await onRequestCode(email);
    setRecipient(email);
  });

  if (recipient) {
    return (
      <SectionCard icon="email-fast-outline" title={t('auth.code.title')}>
        <AppText variant="label">
          {t('signUp.email.codeSent', { email: recipient })}
        </AppText>
        <CodeForm
          submitLabel={t('signUp.email.confirm')}
          onSubmit={code => onVerify({ email: recipient, code })}
          onResend={() => onRequestCode(recipient)}
        />
        <TextButton
          label={t('auth.code.changeEmail')}
          onPress={() => setRecipient(null)}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard icon="email-outline" title={title}>
      <AppText variant="label">{message}</AppText>
      <EmailField form={form} onSubmitEditing={sendCode} />
      <Button
        label={t('auth.email.submit')}
        isBusy={isSending}
        onPress={sendCode}
      />
    </SectionCard>
  );
}
