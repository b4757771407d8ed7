import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Figure,
  KeyValueRow,
  Row,
  StatusPill,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { describePaymentStatus, isWaitingForIban } from './paymentDisplay';

function describeProgress(t, payment) {
  const { method, executionDate } = payment;
  if (isWaitingForIban(payment)) {
    return t('payments.refund.bannerMessage');
  }
  return executionDate
    ? t('payments.receipt.debitDate', { executionDate })
    : t(`payments.receipt.pending.${method}`);
}

/** The content of a payment's sheet. onNavigate takes a route's name and params. */
export default function PaymentDetails({ payment, onNavigate }) {
  const { t } = useTranslation();
  const { formatDate, formatEur } = useFormat();
  const { amountEur, failureCause, invoiceId, last4, method, status } = payment;
  const isRefund = amountEur < 0;

  return (
    <>
      <Row isSpread>
        <Figure value={formatEur(Math.abs(amountEur))} />
        <StatusPill {...describePaymentStatus(t, payment)} />
      </Row>
      {status === 'pending' && (
        <Banner message={describeProgress(t, payment)} />
      )}
      {status === 'failed' && (
        <Banner
          tone="error"
          message={t(
            isRefund
              ? 'payments.refund.returned'
              : `payments.failureCause.${failureCause}`,
          )}
        />
      )}
      <Card>
        <KeyValueRow
          label={t('payments.receipt.date')}
          value={formatDate(payment.date)}
        />
        <KeyValueRow
          label={t('payments.method.title')}
          value={t(`payments.type.${method}`)}
        />
        {last4 !== null && (
          <KeyValueRow
            label={t(
              method === 'card'
                ? 'payments.fields.cardNumber'
                : 'payments.fields.iban',
            )}
            value={t('payments.method.maskedNumber', { last4 })}
          />
        )}
        <KeyValueRow
          label={t('payments.receipt.invoice')}
          value={payment.invoiceNumber}
        />
      </Card>
      {isWaitingForIban(payment) && (
        <Button
          label={t('payments.refund.action')}
          onPress={() => onNavigate('RefundAccount')}
        />
      )}
      <Button
        variant="outlined"
        icon="file-document-outline"
        label={t('payments.receipt.openInvoice')}
        onPress={() => onNavigate('Invoice', { invoiceId })}
      />
    </>
  );
}
