import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import {
  describePaymentStatus,
  getPaymentTitle,
  METHOD_ICONS,
} from './paymentDisplay';

export default function PaymentRow({ payment, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatEur } = useFormat();
  const { amountEur, date, method, status } = payment;
  const isRefund = amountEur < 0;

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      tone={status === 'failed' ? 'error' : 'neutral'}
      title={getPaymentTitle(t, payment)}
      caption={formatDate(date)}
      value={isRefund ? `+${formatEur(-amountEur)}` : formatEur(amountEur)}
      valueColor={isRefund ? colors.success : colors.text}
      status={describePaymentStatus(t, payment)}
      onPress={onPress}
    />
  );
}
