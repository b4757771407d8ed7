import {
  validateCardCvc,
  validateCardExpiry,
  validateCardNumber,
} from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { FormTextField, TileRow, useTileStyle } from '../../components';
import { getToday } from '../../stores/clock';
import FormattedField from './FormattedField';
import { formatExpiryInput, formatInGroupsOfFour } from './paymentForm';

export default function CardFields({ form }) {
  const { t } = useTranslation();
  const columnStyle = useTileStyle();
  return (
    <>
      <FormattedField
        form={form}
        name="cardNumber"
        nextName="expiry"
        label={t('payments.fields.cardNumber')}
        validate={validateCardNumber}
        formatText={formatInGroupsOfFour}
        autoComplete="cc-number"
        keyboardType="number-pad"
      />
      <TileRow>
        <FormattedField
          form={form}
          name="expiry"
          nextName="cvc"
          label={t('payments.fields.expiry')}
          placeholder={t('payments.fields.expiryPlaceholder')}
          validate={text => validateCardExpiry(text, getToday())}
          formatText={formatExpiryInput}
          autoComplete="cc-exp"
          keyboardType="number-pad"
          style={columnStyle}
        />
        <FormTextField
          form={form}
          name="cvc"
          label={t('payments.fields.cvc')}
          validate={validateCardCvc}
          autoComplete="cc-csc"
          keyboardType="number-pad"
          maxLength={4}
          style={columnStyle}
        />
      </TileRow>
    </>
  );
}
