import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner, IconButton, Row } from '../../components';
import { colors, spacing } from '../../constants';
import { translateError } from '../../i18n/errorMessages';
import { logIn } from '../../stores/authentication';
import { useSession } from '../../stores/session';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { useAsyncAction } from '../../utils/useAsyncAction';
import AuthPage from './AuthPage';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import LogInCard from './LogInCard';
import Wordmark from './Wordmark';

function LinkErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  return error.status === 422 ? (
    <Banner tone="error" message={t('auth.link.invalid')} />
  ) : (
    <Banner
      tone="error"
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** An e-mail link opens this screen with the params { email, code }. */
export default function LogInScreen({ navigation, route: { params: link } }) {
  const { t } = useTranslation();
  const expiredEmail = useSession(session => session.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [step, setStep] = useState(link ? 'link' : 'email');
  const [linkError, setLinkError] = useState(null);

  const [logInByLink] = useAsyncAction(
    async () => {
      setStep('link');
      setEmail(link.email);
      await logIn(link);
    },
    error => {
      setLinkError(error);
      setStep('email');
    },
  );

  useEffect(() => {
    if (link) {
      logInByLink();
    }
  }, [link, logInByLink]);

  function showCodeStep(recipientEmail) {
    setEmail(recipientEmail);
    setLinkError(null);
    setStep('code');
  }

  function goBack() {
    if (step === 'code') {
      setStep('email');
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Welcome');
    }
  }

  useAndroidBack(step === 'code', goBack);

  return (
    <AuthPage>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={goBack}
        />
        <Wordmark />
      </Row>
      {step === 'email' && (
        <>
          {linkError && (
            <LinkErrorBanner error={linkError} onRetry={logInByLink} />
          )}
          {!linkError && expiredEmail && (
            <Banner message={t('auth.email.sessionExpired')} />
          )}
          <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
        </>
      )}
      {step === 'code' && <CodeStep email={email} onChangeEmail={goBack} />}
      {step === 'link' && (
        <LogInCard
          icon="login"
          title={t('auth.link.verifying')}
          message={email}
        >
          <ActivityIndicator size="large" color={colors.navy} />
        </LogInCard>
      )}
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
