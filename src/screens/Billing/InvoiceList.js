import { useTranslation } from 'react-i18next';
import { EmptyState, ResourceList, SectionTitle } from '../../components';
import { invalidateResources } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import PaymentAlerts from '../Payments/PaymentAlerts';
import InvoiceCreditRow from './InvoiceCreditRow';
import InvoiceRow from './InvoiceRow';
import { useInvoices } from './useInvoices';

function insertYearHeadings(invoices) {
  return invoices.flatMap((invoice, index) => {
    const year = invoice.issuedOn.slice(0, 4);
    return invoices[index - 1]?.issuedOn.startsWith(year)
      ? [invoice]
      : [{ id: year, year }, invoice];
  });
}

function getItemType(item) {
  return item.year ? 'year' : 'invoice';
}

function renderItem({ item }) {
  return item.year ? (
    <SectionTitle title={item.year} />
  ) : (
    <InvoiceRow invoice={item} />
  );
}

/** Billing's Invoices tab, for <Screen isScrollable={false}>. */
export default function InvoiceList() {
  const { t } = useTranslation();
  const invoices = useInvoices();
  const nextDebitDate = useHome().data?.deposit?.nextDebitDate;

  return (
    <ResourceList
      resource={invoices}
      items={insertYearHeadings(invoices.data?.items ?? [])}
      getItemType={getItemType}
      renderItem={renderItem}
      onRefresh={() => invalidateResources()}
      header={
        <>
          <PaymentAlerts />
          <InvoiceCreditRow />
        </>
      }
      empty={
        <EmptyState
          icon="file-document-outline"
          title={t('invoices.empty.title')}
          message={
            nextDebitDate
              ? t('invoices.empty.firstInvoice', { nextDebitDate })
              : t('invoices.empty.message')
          }
        />
      }
    />
  );
}
