import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants';
import { translateError } from '../i18n/errorMessages';
import { showToast } from '../utils/toasts';
import { useAsyncAction } from '../utils/useAsyncAction';
import AppText from './AppText';
import Button from './Button';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import FieldError from './FieldError';
import Shake from './Shake';
import TextButton from './TextButton';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ onResend }) {
  const { t } = useTranslation();
  // Timestamps, not a counter: timers stop while the customer reads the e-mail.
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAtMs) / 1000);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [sentAtMs]);

  const [resendCode, isResending] = useAsyncAction(async () => {
    await onResend();
    setSentAtMs(Date.now());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast(t('common.code.resent'));
  });

  return remainingSeconds > 0 ? (
    <AppText
      variant="label"
      align="center"
      color={colors.textSecondary}
      style={styles.countdown}
    >
      {t('common.code.resendIn', { seconds: remainingSeconds })}
    </AppText>
  ) : (
    <TextButton
      label={t('common.code.resend')}
      isDisabled={isResending}
      onPress={resendCode}
    />
  );
}

/**
 * Entry of an e-mailed code; mount it once the code is sent. The sixth digit
 * calls onSubmit(code), whose rejection is shown below the boxes.
 */
export default function CodeForm({ submitLabel, onSubmit, onResend }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const [submitCode, isSubmitting] = useAsyncAction(onSubmit, error => {
    setErrorMessage(translateError(error));
    if (error.status === 422) {
      setCode('');
    }
  });

  function handleChange(nextCode) {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function handleButtonPress() {
    if (code.length === CODE_LENGTH) {
      handleChange(code);
    } else {
      setErrorMessage(t('common.code.incomplete'));
    }
  }

  return (
    <View style={styles.form}>
      <Shake trigger={errorMessage}>
        <CodeInput
          label={t('common.code.label')}
          value={code}
          hasError={errorMessage !== null}
          onChange={handleChange}
        />
      </Shake>
      <FieldError message={errorMessage} />
      <Button
        label={submitLabel}
        isBusy={isSubmitting}
        onPress={handleButtonPress}
      />
      <ResendButton onResend={onResend} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  countdown: { fontVariant: ['tabular-nums'], paddingVertical: spacing.md },
});
