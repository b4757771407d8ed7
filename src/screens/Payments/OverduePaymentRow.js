import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { getPaymentTitle } from './paymentDisplay';
import PayNowButton from './PayNowButton';

export default function OverduePaymentRow({ payment, currentMethod }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="error"
      title={getPaymentTitle(t, payment)}
      caption={t(`payments.failureCause.${payment.failureCause}`)}
      value={formatEur(payment.amountEur)}
      status={{ label: t('payments.overdue.status'), tone: 'error' }}
    >
      <PayNowButton
        invoiceId={payment.invoiceId}
        label={t('payments.overdue.retry', { last4: currentMethod.last4 })}
        variant="outlined"
      />
    </ListRow>
  );
}
