import { useTranslation } from 'react-i18next';
import { ResourceView, SectionTitle } from '../../components';
import { useHome } from '../../stores/useHome';
import DepositCard from '../Deposit/DepositCard';
import PaymentAlerts from '../Payments/PaymentAlerts';
import PaymentMethodRow from '../Payments/PaymentMethodRow';
import PriceCapRow from '../PriceCap/PriceCapRow';
import NoContractState from '../SignUp/NoContractState';
import FinalInvoiceNotice from './FinalInvoiceNotice';
import InvoiceCreditRow from './InvoiceCreditRow';
import InvoiceRow from './InvoiceRow';
import { useInvoices } from './useInvoices';

export default function BillingOverview({ onShowInvoices }) {
  const { t } = useTranslation();
  const home = useHome();
  const latestInvoice = useInvoices().data?.items[0];

  return (
    <ResourceView resource={home} skeletonHeights={[280, 68, 68]}>
      {({ contract }) => (
        <>
          {contract ? (
            <>
              <PaymentAlerts />
              <FinalInvoiceNotice contract={contract} />
              <DepositCard />
              <PaymentMethodRow />
              <PriceCapRow />
            </>
          ) : (
            <NoContractState />
          )}
          <InvoiceCreditRow />
          {latestInvoice && (
            <>
              <SectionTitle
                title={t('billing.latestInvoice')}
                action={{ label: t('common.seeAll'), onPress: onShowInvoices }}
              />
              <InvoiceRow invoice={latestInvoice} />
            </>
          )}
        </>
      )}
    </ResourceView>
  );
}
