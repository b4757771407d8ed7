import { normalizeEmail } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestLoginCode } from '../../api/auth';
import { AppText, Button, EmailField, Row, TextButton } from '../../components';
import { colors } from '../../constants';
import { useFormSubmit } from '../../utils/useFormSubmit';
import LogInCard from './LogInCard';

export default function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { email: initialEmail } });

  const [sendCode, isSending] = useFormSubmit(form, async values => {
    const email = normalizeEmail(values.email);
    await requestLoginCode(email);
    onCodeSent(email);
  });

  return (
    <>
      <LogInCard
        icon="hand-wave-outline"
        title={t('auth.email.title')}
        message={t('auth.email.message')}
      >
        <EmailField form={form} autoFocus onSubmitEditing={sendCode} />
        <Button
          label={t('auth.email.submit')}
          isBusy={isSending}
          onPress={sendCode}
        />
      </LogInCard>
      <Row gap={6} style={styles.signUp}>
        <AppText variant="label" color={colors.textSecondary}>
          {t('auth.email.newHere')}
        </AppText>
        <TextButton
          label={t('auth.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  signUp: { flexWrap: 'wrap', justifyContent: 'center' },
});
