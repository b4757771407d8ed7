import i18n from '../../i18n';
import { showToast } from '../../utils/toasts';
import { sumPaymentsEur } from './paymentDisplay';

/** Tells the customer how the payments that they just started have gone. */
export function showPaymentResult(payments) {
  const amountEur = sumPaymentsEur(payments);
  const failedPayment = payments.find(({ status }) => status === 'failed');
  const pendingPayment = payments.find(({ status }) => status === 'pending');
  if (failedPayment) {
    const cause = i18n.t(`payments.failureCause.${failedPayment.failureCause}`);
    showToast(i18n.t('payments.result.failed', { cause }), 'error');
  } else if (pendingPayment) {
    showToast(
      i18n.t(`payments.result.pending.${pendingPayment.method}`, { amountEur }),
      'info',
    );
  } else {
    showToast(i18n.t('payments.result.succeeded', { amountEur }));
  }
}
