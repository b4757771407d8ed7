import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../constants';
import { usePlatform } from '../platform/PlatformContext';
import EmptyState from './EmptyState';
import { useBottomInset } from './useBottomInset';

/**
 * A web view with loading and error states, for a Screen that doesn't scroll.
 * onRetry can fetch a new uri, for a link that may have expired.
 */
export default function WebPage({ uri, title, onMessage, onRetry }) {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const marginBottom = useBottomInset();
  const [isLoading, setIsLoading] = useState(true);
  const [error, setError] = useState(null);

  async function reloadPage() {
    await onRetry?.();
    setIsLoading(true);
    setError(null);
  }

  if (error) {
    return (
      <EmptyState
        icon={error.statusCode ? 'cloud-alert-outline' : 'wifi-off'}
        title={t('common.loadFailed')}
        message={t(
          error.statusCode
            ? 'common.errors.unexpected'
            : 'common.errors.network',
        )}
        action={{ label: t('common.retry'), onPress: reloadPage }}
      />
    );
  }
  return (
    <View style={[styles.page, { marginBottom }]}>
      <WebView
        uri={uri}
        title={title}
        onLoadEnd={() => setIsLoading(false)}
        onError={setError}
        onMessage={onMessage}
      />
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.navy}
          style={[StyleSheet.absoluteFill, styles.loading]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  loading: { backgroundColor: colors.page },
});
