import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveRefundAccount } from '../../api/payments';
import {
  Button,
  Caption,
  EmptyState,
  Figure,
  HeroCard,
  ResourceView,
  Screen,
  SectionCard,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { useCustomer } from '../../stores/session';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import AccountFields from './AccountFields';
import { usePaymentAlerts } from './paymentResources';

export default function RefundAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const isOnline = useIsOnline();
  const alerts = usePaymentAlerts();
  const accountHolder = useCustomer()?.name ?? '';
  const form = useForm({ defaultValues: { accountHolder, iban: '' } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const hasRefund = alerts.data?.refundWithoutAccountEur > 0;

  const [submitForm, isSubmitting] = useFormSubmit(form, async account => {
    const { last4 } = await saveRefundAccount(account);
    showToast(t('payments.refund.saved', { last4 }));
    allowLeaving();
    navigation.goBack();
    invalidateResources('payment');
  });

  return (
    <Screen
      title={t('payments.refund.title')}
      onRefresh={alerts.refresh}
      footer={
        hasRefund && (
          <Button
            label={t('payments.refund.submit')}
            isBusy={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        )
      }
    >
      <ResourceView resource={alerts} skeletonHeights={[110, 260]}>
        {({ refundWithoutAccountEur }) =>
          hasRefund ? (
            <>
              <HeroCard tag={t('payments.refund.tag')} tagIcon="cash-refund">
                <Figure isOnDark value={formatEur(refundWithoutAccountEur)} />
              </HeroCard>
              <SectionCard
                icon="bank-outline"
                title={t('payments.refund.formTitle')}
              >
                <AccountFields form={form} />
                <Caption>{t('payments.refund.note')}</Caption>
              </SectionCard>
            </>
          ) : (
            <EmptyState
              icon="check"
              tone="success"
              title={t('payments.refund.emptyTitle')}
              message={t('payments.refund.emptyMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
