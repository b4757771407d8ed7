import {
  getStartDateLimits,
  MAX_DETAIL_LENGTH,
  validateMeterNumber,
  validateRequiredText,
  validateStartDate,
} from '@arnika/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  FormTextField,
  SectionCard,
} from '../../components';
import { useToday } from '../../stores/clock';
import { useFormSubmit } from '../../utils/useFormSubmit';
import StepScreen from './StepScreen';
import SupplierSuggestions from './SupplierSuggestions';
import { useFieldAtEnd } from './useFieldAtEnd';

function DetailField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`signUp.details.${name}`)}
      validate={validateRequiredText}
      maxLength={MAX_DETAIL_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export default function DetailsStep({ form, postcode, onBack, onContinue }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const today = useToday();
  const { earliestDate, latestDate } = getStartDateLimits(today);
  const startDateField = useFieldAtEnd({
    form,
    scrollRef,
    name: 'startDate',
    validate: startDate => validateStartDate(startDate, today),
  });
  const [submitForm] = useFormSubmit(form, onContinue);

  return (
    <StepScreen
      step="details"
      scrollRef={scrollRef}
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <SectionCard icon="home-outline" title={t('signUp.details.addressCard')}>
        <DetailField
          form={form}
          name="name"
          nextName="street"
          autoComplete="name"
        />
        <DetailField
          form={form}
          name="street"
          nextName="city"
          // Android takes "address-line1" for the region.
          autoComplete="street-address"
          textContentType="streetAddressLine1"
        />
        <DetailField
          form={form}
          name="city"
          nextName="meterNumber"
          hint={t('signUp.details.cityHint', { postcode })}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
        />
      </SectionCard>
      <SectionCard icon="swap-horizontal" title={t('signUp.switch.title')}>
        <DetailField
          form={form}
          name="meterNumber"
          nextName="previousSupplier"
          validate={validateMeterNumber}
          hint={t('signUp.details.meterNumberHint')}
          autoCapitalize="characters"
          autoComplete="off"
        />
        <DetailField
          form={form}
          name="previousSupplier"
          hint={t('signUp.details.previousSupplierHint')}
          autoComplete="off"
        />
        <SupplierSuggestions form={form} />
        <DateField
          {...startDateField}
          label={t('signUp.details.startDate')}
          hint={t('signUp.details.startDateHint', { earliestDate })}
          minimumDate={earliestDate}
          maximumDate={latestDate}
        />
      </SectionCard>
    </StepScreen>
  );
}
