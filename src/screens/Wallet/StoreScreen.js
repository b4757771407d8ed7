import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStoreUrl } from '../../api/rewards';
import { ResourceView, Screen } from '../../components';
import WebPage from '../../components/WebPage';
import { useAsyncAction } from '../../utils/useAsyncAction';

export default function StoreScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The link is a short-lived credential, so it stays out of the resource cache.
  const [{ url, error }, setLink] = useState({});
  const [loadLink] = useAsyncAction(
    async () => setLink({ url: await createStoreUrl() }),
    linkError => setLink({ error: linkError }),
  );

  useEffect(() => {
    loadLink();
  }, [loadLink]);

  return (
    <Screen title={t('store.title')} isScrollable={!url}>
      {url ? (
        <View style={[styles.page, { paddingBottom: insets.bottom }]}>
          <WebPage uri={url} title={t('store.title')} onRetry={loadLink} />
        </View>
      ) : (
        <ResourceView resource={{ error, refresh: loadLink }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
