import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { describeAmount } from '../Billing/invoiceDisplay';
import {
  describePaymentStatus,
  getPaymentTitle,
  METHOD_ICONS,
} from './paymentDisplay';

export default function PaymentRow({ payment, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatEur } = useFormat();
  const { amountEur, date, method, status } = payment;

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      tone={status === 'failed' ? 'error' : 'neutral'}
      title={getPaymentTitle(t, payment)}
      caption={formatDate(date)}
      {...describeAmount(formatEur, amountEur)}
      status={describePaymentStatus(t, payment)}
      onPress={onPress}
    />
  );
}
