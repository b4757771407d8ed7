import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { invalidateResources } from '../../stores/resourceCache';
import PaymentList from '../Payments/PaymentList';
import BillingOverview from './BillingOverview';
import InvoiceList from './InvoiceList';

const SECTIONS = ['overview', 'invoices', 'payments'];

/** The section is a route param, so a link without one opens the overview. */
export default function BillingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'overview';
  const showSection = value => navigation.setParams({ section: value });

  return (
    <Screen
      title={t('common.tabs.Billing')}
      tabs={{
        options: SECTIONS.map(value => ({
          value,
          label: t(`billing.sections.${value}`),
        })),
        value: section,
        onChange: showSection,
      }}
      isScrollable={section === 'overview'}
      onRefresh={() => invalidateResources()}
    >
      {section === 'overview' && (
        <BillingOverview onShowInvoices={() => showSection('invoices')} />
      )}
      {section === 'invoices' && <InvoiceList />}
      {section === 'payments' && <PaymentList />}
    </Screen>
  );
}
