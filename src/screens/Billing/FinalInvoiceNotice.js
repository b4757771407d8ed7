import { hasUnsettledSupply } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';

function getBillingState(contract) {
  if (contract.endDate < contract.startDate) {
    return 'neverSupplied';
  }
  return hasUnsettledSupply(contract) ? 'pending' : 'issued';
}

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
      message={t(`billing.finalInvoice.${getBillingState(contract)}`, {
        endDate,
      })}
    />
  );
}
