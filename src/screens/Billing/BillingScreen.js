import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { invalidateResources } from '../../stores/resourceCache';
import PaymentList from '../Payments/PaymentList';
import BillingOverview from './BillingOverview';
import InvoiceList from './InvoiceList';

const TABS = ['overview', 'invoices', 'payments'];

/** The tab is a route param, so a link without one opens the overview. */
export default function BillingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'overview';
  const showTab = value => navigation.setParams({ tab: value });

  return (
    <Screen
      title={t('common.tabs.Billing')}
      tabs={{
        options: TABS.map(value => ({
          value,
          label: t(`billing.tabs.${value}`),
        })),
        value: tab,
        onChange: showTab,
      }}
      isScrollable={tab === 'overview'}
      onRefresh={() => invalidateResources()}
    >
      {tab === 'overview' && (
        <BillingOverview onShowInvoices={() => showTab('invoices')} />
      )}
      {tab === 'invoices' && <InvoiceList />}
      {tab === 'payments' && <PaymentList />}
    </Screen>
  );
}
