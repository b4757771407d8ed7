import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import {
  describeAmount,
  describeInvoiceStatus,
  getInvoiceTitle,
  KIND_ICONS,
} from './invoiceDisplay';

export default function InvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const { formatDate, formatEur } = useFormat();
  const navigation = useNavigation();
  const { id, kind, status, issuedOn, totalEur } = invoice;

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={status === 'overdue' ? 'error' : 'neutral'}
      title={getInvoiceTitle(t, invoice)}
      caption={formatDate(issuedOn)}
      {...describeAmount(formatEur, totalEur)}
      status={describeInvoiceStatus(t, invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
    />
  );
}
