import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useInvoices } from './useInvoices';

/** Renders nothing without credit. */
export default function InvoiceCreditRow() {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const creditEur = useInvoices().data?.creditEur;
  if (!creditEur) {
    return null;
  }
  return (
    <ListRow
      accessible
      icon="gift-outline"
      tone="success"
      title={t('billing.credit.title')}
      caption={t('billing.credit.caption')}
      value={formatEur(creditEur)}
      valueColor={colors.success}
    />
  );
}
