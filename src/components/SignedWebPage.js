import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants';
import { useAsyncAction } from '../utils/useAsyncAction';
import ResourceView from './ResourceView';
import WebPage from './WebPage';

/**
 * A WebPage at the URL that createUri() resolves to. The URL is a short-lived
 * credential, so it stays out of the resource cache and a retry renews it.
 */
export default function SignedWebPage({ createUri, title }) {
  const [{ uri, error }, setLink] = useState({});
  const [loadLink] = useAsyncAction(
    async () => setLink({ uri: await createUri() }),
    linkError => setLink({ error: linkError }),
  );

  useEffect(() => {
    loadLink();
  }, [loadLink]);

  if (uri) {
    return <WebPage uri={uri} title={title} onRetry={loadLink} />;
  }
  return (
    <View style={styles.placeholder}>
      <ResourceView
        resource={{ error, refresh: loadLink }}
        skeletonHeights={[320]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.lg },
});
