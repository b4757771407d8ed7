import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '../../api/client';
import { Caption, Icon } from '../../components';
import { colors, spacing } from '../../constants';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../stores/connectivity';
import { useQueuedPhotoUri } from '../../stores/offlineQueue';
import { getToken } from '../../stores/session';

function QueuedImage({ item, ...imageProps }) {
  const uri = useQueuedPhotoUri(item);
  return uri && <Image source={{ uri }} {...imageProps} />;
}

function StoredImage({ imagePath, ...imageProps }) {
  const { t } = useTranslation();
  const { RemoteImage } = usePlatform();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  // Tries again when the connection returns.
  useEffect(() => setHasFailed(false), [isOnline]);

  return hasFailed ? (
    <View style={styles.failure}>
      <Icon name="image-off-outline" color={colors.textSecondaryOnDark} />
      <Caption align="center" color={colors.textSecondaryOnDark}>
        {t('chat.photoFailed')}
      </Caption>
    </View>
  ) : (
    <RemoteImage
      uri={resolveApiUrl(imagePath)}
      token={getToken()}
      onError={() => setHasFailed(true)}
      {...imageProps}
    />
  );
}

/** The image of a thread's row. It fills its parent. */
export default function MessageImage({ row, resizeMode }) {
  const { t } = useTranslation();
  const imageProps = {
    accessibilityIgnoresInvertColors: true,
    accessibilityLabel: t('chat.photo'),
    resizeMode,
    style: StyleSheet.absoluteFill,
  };
  return row.queueItem ? (
    <QueuedImage item={row.queueItem} {...imageProps} />
  ) : (
    <StoredImage imagePath={row.imagePath} {...imageProps} />
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
  },
});
