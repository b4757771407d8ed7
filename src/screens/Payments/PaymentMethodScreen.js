import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savePaymentMethod } from '../../api/payments';
import { Button, ResourceView, Screen, SectionCard } from '../../components';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { useCustomer } from '../../stores/session';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import CurrentMethodCard from './CurrentMethodCard';
import OverduePaymentRow from './OverduePaymentRow';
import { sumPaymentsEur } from './paymentDisplay';
import { EMPTY_PAYMENT_VALUES, toPaymentDetails } from './paymentForm';
import PaymentMethodFields from './PaymentMethodFields';
import { usePaymentAlerts, usePaymentMethod } from './paymentResources';
import { showPaymentResult } from './showPaymentResult';

export default function PaymentMethodScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paymentMethod = usePaymentMethod();
  const overduePayments = usePaymentAlerts().data?.overduePayments ?? [];
  const accountHolder = useCustomer()?.name ?? '';
  const form = useForm({
    defaultValues: { ...EMPTY_PAYMENT_VALUES, accountHolder },
  });
  const hasTypedText = Object.keys(form.formState.dirtyFields).some(
    name => name !== 'type',
  );
  const allowLeaving = useUnsavedChangesGuard(hasTypedText);

  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    const { payments } = await savePaymentMethod(toPaymentDetails(values));
    await invalidateResources();
    if (payments.length > 0) {
      showPaymentResult(payments);
    } else {
      showToast(t('payments.method.saved'));
    }
    allowLeaving();
    navigation.goBack();
  });

  const submitLabel =
    overduePayments.length > 0
      ? t('payments.method.saveAndPay', {
          amountEur: sumPaymentsEur(overduePayments),
        })
      : t('payments.method.save');

  return (
    <Screen
      title={t('payments.method.title')}
      onRefresh={() => invalidateResources('payment')}
      footer={
        paymentMethod.data && (
          <Button
            label={submitLabel}
            isBusy={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        )
      }
    >
      <ResourceView resource={paymentMethod} skeletonHeights={[140, 320]}>
        {currentMethod => (
          <>
            <CurrentMethodCard paymentMethod={currentMethod} />
            {overduePayments.map(payment => (
              <OverduePaymentRow
                key={payment.invoiceId}
                payment={payment}
                currentMethod={currentMethod}
              />
            ))}
            <SectionCard
              icon="swap-horizontal"
              title={t('payments.method.formTitle')}
            >
              <PaymentMethodFields form={form} />
            </SectionCard>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
