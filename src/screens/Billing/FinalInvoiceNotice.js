import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getSettlementState } from './getSettlementState';

/** Stands where the deposit was, once the contract has an end. */
export default function FinalInvoiceNotice({ contract }) {
  const { t } = useTranslation();
  const { endDate } = contract;
  if (!endDate) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      title={t('billing.finalInvoice.title')}
      message={t(`billing.finalInvoice.${getSettlementState(contract)}`, {
        endDate,
      })}
    />
  );
}
