import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resolveApiUrl } from '../../api/client';
import { deleteReading } from '../../api/readings';
import { Button, Card, Figure, KeyValueRow } from '../../components';
import { colors, radii } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { getToken } from '../../stores/session';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';

export default function ReadingDetails({ reading, onDeleted }) {
  const { t } = useTranslation();
  const { formatDate, formatKwh } = useFormat();
  const { RemoteImage } = usePlatform();
  const isOnline = useIsOnline();

  const [confirmAndDelete, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t('readings.delete.title'),
      message: t('readings.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReading(reading.id);
      await invalidateResources();
      onDeleted();
      showToast(t('readings.delete.done'));
    }
  });

  return (
    <>
      <Figure value={formatKwh(reading.valueKwh)} />
      <Card>
        <KeyValueRow
          label={t('readings.form.date')}
          value={formatDate(reading.readAt, 'longDate')}
        />
        <KeyValueRow
          label={t('readings.source')}
          value={t(`readings.origin.${reading.origin}`)}
        />
        {reading.usedKwh !== null && (
          <KeyValueRow
            label={t('readings.sincePrevious')}
            value={t('readings.increase', reading)}
          />
        )}
      </Card>
      {reading.photoPath && (
        <RemoteImage
          accessible
          accessibilityLabel={t('readings.photo.label')}
          uri={resolveApiUrl(reading.photoPath)}
          token={getToken()}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {reading.isDeletable && (
        <Button
          variant="outlined"
          icon="delete-outline"
          label={t('readings.delete.action')}
          isBusy={isDeleting}
          isDisabled={!isOnline}
          onPress={confirmAndDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    backgroundColor: colors.wheat,
    borderRadius: radii.row,
    height: 240,
  },
});
