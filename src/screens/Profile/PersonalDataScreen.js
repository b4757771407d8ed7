import {
  isCancellable,
  MAX_DETAIL_LENGTH,
  validateRequiredText,
} from '@arnika/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveName } from '../../api/profile';
import {
  Button,
  Caption,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  SectionCard,
} from '../../components';
import { useCustomer } from '../../stores/session';
import { useHome } from '../../stores/useHome';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import { storeCustomer } from './storeCustomer';

export default function PersonalDataScreen({ navigation }) {
  const { t } = useTranslation();
  const customer = useCustomer();
  const contract = useHome().data?.contract;
  const form = useForm({ defaultValues: { name: customer?.name ?? '' } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const [submitForm, isSaving] = useFormSubmit(form, async ({ name }) => {
    storeCustomer(await saveName(name));
    showToast(t('profile.personalData.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('profile.personalData.title')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          isDisabled={!form.formState.isDirty}
          onPress={submitForm}
        />
      }
    >
      <SectionCard
        icon="account-outline"
        title={t('profile.personalData.nameCard')}
      >
        <FormTextField
          form={form}
          name="name"
          validate={validateRequiredText}
          label={t('signUp.details.name')}
          hint={t('profile.personalData.nameHint')}
          maxLength={MAX_DETAIL_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      </SectionCard>
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t('profile.changeEmail.title')}
          caption={customer?.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {contract && (
          <ListRow
            icon="home-outline"
            title={t('signUp.details.addressCard')}
            caption={contract.address}
          />
        )}
      </ListGroup>
      {contract && isCancellable(contract) && (
        <Caption>{t('profile.personalData.movingNote')}</Caption>
      )}
    </Screen>
  );
}
