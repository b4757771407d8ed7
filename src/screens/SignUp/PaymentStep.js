import { getNextDebitDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Button, SectionCard } from '../../components';
import { useToday } from '../../stores/clock';
import { useConfig } from '../../stores/useConfig';
import { useFormSubmit } from '../../utils/useFormSubmit';
import PaymentMethodFields from '../Payments/PaymentMethodFields';
import StepScreen from './StepScreen';

export default function PaymentStep({
  form,
  depositEur,
  startDate,
  onBack,
  onContinue,
}) {
  const { t } = useTranslation();
  // The fields appear only once the payment types are known.
  const { data: config } = useConfig();
  const debitDate = getNextDebitDate({ startDate, endDate: null }, useToday());
  const [submitForm] = useFormSubmit(form, onContinue);

  return (
    <StepScreen
      step="payment"
      onBack={onBack}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!config}
          onPress={submitForm}
        />
      }
    >
      <Banner
        tone="success"
        icon="shield-check-outline"
        title={t('signUp.payment.nothingToday')}
        message={t('signUp.payment.firstDebit', { depositEur, debitDate })}
      />
      <SectionCard icon="bank-outline" title={t('signUp.payment.card')}>
        <PaymentMethodFields form={form} />
      </SectionCard>
    </StepScreen>
  );
}
