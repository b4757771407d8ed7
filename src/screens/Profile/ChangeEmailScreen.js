import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmEmailChange, requestEmailChange } from '../../api/profile';
import { Screen } from '../../components';
import { useCustomer } from '../../stores/session';
import { showToast } from '../../utils/toasts';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import EmailVerificationCard from '../SignUp/EmailVerificationCard';
import { storeCustomer } from './storeCustomer';

export default function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const customer = useCustomer();
  const form = useForm({ defaultValues: { email: '' } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  async function changeEmail(verification) {
    storeCustomer(await confirmEmailChange(verification));
    showToast(t('profile.changeEmail.changed'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.changeEmail.title')}>
      <EmailVerificationCard
        form={form}
        title={t('profile.changeEmail.card')}
        message={t('profile.changeEmail.message', { email: customer?.email })}
        onRequestCode={requestEmailChange}
        onVerify={changeEmail}
      />
    </Screen>
  );
}
