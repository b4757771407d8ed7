import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveApiUrl } from '../../api/client';
import { fetchFileBase64 } from '../../api/files';
import { createViewerLink, fetchInvoice } from '../../api/invoices';
import {
  Figure,
  ResourceView,
  Row,
  Screen,
  SignedWebPage,
  StatusPill,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../stores/connectivity';
import { useResource } from '../../stores/useResource';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { describeInvoiceStatus, getInvoiceTitle } from './invoiceDisplay';
import InvoiceReceipt from './InvoiceReceipt';
import OverdueActions from './OverdueActions';

const VIEWS = ['pdf', 'details'];

async function createViewerUri(invoiceId) {
  const { path } = await createViewerLink(invoiceId);
  return resolveApiUrl(path);
}

function InvoiceAmount({ invoice }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  return (
    <Row isSpread>
      <Figure
        isOnDark
        variant="headline"
        value={formatEur(Math.abs(invoice.totalEur))}
      />
      <StatusPill {...describeInvoiceStatus(t, invoice)} />
    </Row>
  );
}

export default function InvoiceScreen({ route }) {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const { shareFile } = usePlatform();
  const isOnline = useIsOnline();
  // Only the details are cached.
  const [view, setView] = useState(isOnline ? 'pdf' : 'details');
  const resource = useResource(`invoice:${invoiceId}`, () =>
    fetchInvoice(invoiceId),
  );
  const invoice = resource.data;

  const [sharePdf, isSharing] = useAsyncAction(async () =>
    shareFile({
      fileName: invoice.fileName,
      mimeType: 'application/pdf',
      base64: await fetchFileBase64(invoice.pdfPath),
    }),
  );

  return (
    <Screen
      title={invoice ? getInvoiceTitle(t, invoice) : t('invoices.title')}
      action={{
        icon: 'share-variant-outline',
        label: t('invoices.share'),
        isDisabled: !invoice || !isOnline || isSharing,
        onPress: sharePdf,
      }}
      headerContent={invoice && <InvoiceAmount invoice={invoice} />}
      tabs={{
        options: VIEWS.map(value => ({
          value,
          label: t(`invoices.views.${value}`),
        })),
        value: view,
        onChange: setView,
      }}
      isScrollable={view === 'details'}
      onRefresh={resource.refresh}
      footer={
        invoice?.status === 'overdue' && (
          <OverdueActions invoiceId={invoiceId} />
        )
      }
    >
      {view === 'pdf' ? (
        <SignedWebPage
          key={invoiceId}
          title={t('invoices.pdfLabel')}
          createUri={() => createViewerUri(invoiceId)}
        />
      ) : (
        <ResourceView resource={resource} skeletonHeights={[200, 140]}>
          {data => <InvoiceReceipt invoice={data} />}
        </ResourceView>
      )}
    </Screen>
  );
}
