import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../api/client';
import { createViewerLink } from '../../api/invoices';
import { ResourceView } from '../../components';
import WebPage from '../../components/WebPage';
import { spacing } from '../../constants';
import { useAsyncAction } from '../../utils/useAsyncAction';

/** The backend's PDF viewer page. Its link expires, so it is not cached. */
export default function InvoicePdf({ invoiceId }) {
  const { t } = useTranslation();
  const [link, setLink] = useState({});
  const [loadLink] = useAsyncAction(
    async () => setLink(await createViewerLink(invoiceId)),
    error => setLink({ error }),
  );

  useEffect(() => {
    loadLink();
  }, [invoiceId, loadLink]);

  if (!link.path) {
    return (
      <View style={styles.placeholder}>
        <ResourceView
          resource={{ error: link.error, refresh: loadLink }}
          skeletonHeights={[480]}
        />
      </View>
    );
  }
  return (
    <WebPage
      uri={resolveApiUrl(link.path)}
      title={t('invoices.pdfLabel')}
      onRetry={loadLink}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.md },
});
