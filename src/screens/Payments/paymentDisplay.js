import { sumEur } from '@arnika/domain';
import { getInvoiceTitle } from '../Billing/invoiceDisplay';

export const METHOD_ICONS = {
  sepa: 'bank-outline',
  card: 'credit-card-outline',
  transfer: 'bank-transfer',
};

const STATE_TONES = {
  pending: 'info',
  succeeded: 'success',
  failed: 'error',
  refunded: 'success',
  ibanMissing: 'warning',
};

export function isWaitingForIban({ status, last4 }) {
  return status === 'pending' && last4 === null;
}

function getPaymentState(payment) {
  const { status, amountEur } = payment;
  if (isWaitingForIban(payment)) {
    return 'ibanMissing';
  }
  return amountEur < 0 && status === 'succeeded' ? 'refunded' : status;
}

/** StatusPill's props. */
export function describePaymentStatus(t, payment) {
  const state = getPaymentState(payment);
  return { label: t(`payments.status.${state}`), tone: STATE_TONES[state] };
}

/** What the payment is for, as in "January deposit". */
export function getPaymentTitle(t, { amountEur, invoiceKind, periodStart }) {
  return amountEur < 0
    ? t('payments.refund.title')
    : getInvoiceTitle(t, { kind: invoiceKind, periodStart });
}

/** "Card ending 4242" or "Account ending 3000". */
export function getMethodCaption(t, type, last4) {
  return t(type === 'card' ? 'payments.cardEnding' : 'payments.accountEnding', {
    last4,
  });
}

export function sumPaymentsEur(payments) {
  return sumEur(payments.map(payment => payment.amountEur));
}
