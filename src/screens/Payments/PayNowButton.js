import { useTranslation } from 'react-i18next';
import { payInvoice } from '../../api/payments';
import { Button } from '../../components';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { showPaymentResult } from './showPaymentResult';

/** Retries an overdue invoice with the current payment method. Other props go to Button. */
export default function PayNowButton({ invoiceId, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [payNow, isPaying] = useAsyncAction(async () => {
    try {
      showPaymentResult([await payInvoice(invoiceId)]);
    } finally {
      // A refusal or a timeout can also mean that the invoice has changed.
      await invalidateResources();
    }
  });

  return (
    <Button
      label={t('payments.payNow')}
      isBusy={isPaying}
      isDisabled={!isOnline}
      onPress={payNow}
      {...buttonProps}
    />
  );
}
