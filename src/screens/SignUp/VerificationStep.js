import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestLoginCode } from '../../api/auth';
import { TextButton } from '../../components';
import { logIn } from '../../stores/authentication';
import EmailVerificationCard from './EmailVerificationCard';
import StepScreen from './StepScreen';

export default function VerificationStep({ form, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StepScreen step="email" onBack={onBack}>
      <EmailVerificationCard
        form={form}
        title={t('signUp.email.card')}
        message={t('signUp.email.message')}
        onRequestCode={requestLoginCode}
        onVerify={logIn}
      />
      <TextButton
        icon="shield-lock-outline"
        label={t('profile.legal.pages.privacy')}
        onPress={() => navigation.navigate('Legal', { name: 'privacy' })}
      />
    </StepScreen>
  );
}
