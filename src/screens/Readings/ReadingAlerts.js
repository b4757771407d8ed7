import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useQueueItems } from '../../stores/offlineQueue';

/** One banner: a refused reading, else a queued one, else the request for one. */
export default function ReadingAlerts({ readingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueItems = useQueueItems('reading');

  if (queueItems.some(item => item.rejection)) {
    return (
      <Banner
        tone="error"
        message={t('readings.alerts.rejected')}
        action={{
          label: t('readings.alerts.review'),
          onPress: () => navigation.navigate('Readings'),
        }}
      />
    );
  }
  if (queueItems.length > 0) {
    return (
      <Banner
        icon="clock-outline"
        message={t('readings.alerts.queued', { count: queueItems.length })}
      />
    );
  }
  if (!readingRequest) {
    return null;
  }
  const { reason, date } = readingRequest;
  const formParams = reason === 'outdated' ? {} : { requestedDate: date };
  return (
    <Banner
      tone="warning"
      icon="counter"
      message={t(`readings.alerts.${reason}`, { date })}
      action={{
        label: t('readings.alerts.enter'),
        onPress: () => navigation.navigate('AddReading', formParams),
      }}
    />
  );
}
