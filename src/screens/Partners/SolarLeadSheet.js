import { validateLeadConsent, validatePhone } from '@arnika/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSolarLead } from '../../api/rewards';
import {
  AppText,
  Button,
  Checkbox,
  FormTextField,
  SegmentedPills,
  Sheet,
} from '../../components';
import { translateViolation } from '../../i18n/errorMessages';
import { invalidateResources } from '../../stores/resourceCache';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';

export default function SolarLeadSheet({ partner, isOpen, onClose }) {
  const { t } = useTranslation();
  const { name } = partner;
  const form = useForm({
    defaultValues: { channel: 'email', phone: '', hasConsented: false },
  });
  const channel = useController({ control: form.control, name: 'channel' });
  const consent = useController({
    control: form.control,
    name: 'hasConsented',
    rules: {
      validate: value => translateViolation(validateLeadConsent(value)),
    },
  });
  const phonePreferred = channel.field.value === 'phone';

  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    await createSolarLead({
      partnerId: partner.id,
      phonePreferred,
      phone: phonePreferred ? values.phone : null,
      hasConsented: values.hasConsented,
    });
    await invalidateResources('solarPartners');
    showToast(t('solar.form.sent', { name }));
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} title={t('solar.request')} onClose={onClose}>
      <AppText variant="label">{t('solar.form.channel', { name })}</AppText>
      <SegmentedPills
        label={t('solar.form.channel', { name })}
        options={[
          { value: 'email', label: t('solar.form.byEmail') },
          { value: 'phone', label: t('solar.form.byPhone') },
        ]}
        value={channel.field.value}
        onChange={channel.field.onChange}
      />
      {phonePreferred && (
        <FormTextField
          form={form}
          name="phone"
          validate={validatePhone}
          label={t('solar.form.phone')}
          icon="phone-outline"
          keyboardType="phone-pad"
          autoComplete="tel"
          maxLength={40}
        />
      )}
      <Checkbox
        label={t(`solar.form.consent.${channel.field.value}`, { name })}
        value={consent.field.value}
        error={consent.fieldState.error?.message}
        onChange={consent.field.onChange}
      />
      <Button
        label={t('solar.form.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
