import { validateAccountHolder, validateIban } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components';
import FormattedField from './FormattedField';
import { formatInGroupsOfFour } from './paymentForm';

export default function AccountFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="accountHolder"
        nextName="iban"
        label={t('payments.fields.accountHolder')}
        validate={validateAccountHolder}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormattedField
        form={form}
        name="iban"
        label={t('payments.fields.iban')}
        placeholder={t('payments.fields.ibanPlaceholder')}
        isLong
        validate={validateIban}
        formatText={formatInGroupsOfFour}
        autoCapitalize="characters"
        autoComplete="off"
      />
    </>
  );
}
