import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import {
  useNotificationPermission,
  usePriceAlertThresholds,
} from '../../stores/priceAlerts';
import { useHasHourlyPrices } from './usePrices';

/** Profile's row for notifications: the thresholds, or why there are no alerts. */
export default function PriceAlertSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHourlyPrices = useHasHourlyPrices();
  const { permission } = useNotificationPermission();
  const [{ lowCt, highCt }] = usePriceAlertThresholds();
  const isDeclined = permission === 'denied';

  function describeStatus() {
    if (hasHourlyPrices === false) {
      return t('prices.alerts.status.notDynamic');
    }
    if (isDeclined) {
      return t('prices.alerts.status.declined');
    }
    const parts = [
      lowCt !== null && t('prices.alerts.status.low', { priceCt: lowCt }),
      highCt !== null && t('prices.alerts.status.high', { priceCt: highCt }),
    ];
    return parts.filter(Boolean).join(' · ') || t('prices.alerts.status.off');
  }

  return (
    <ListRow
      icon={isDeclined ? 'bell-off-outline' : 'bell-outline'}
      title={t('prices.alerts.title')}
      caption={describeStatus()}
      onPress={
        hasHourlyPrices ? () => navigation.navigate('PriceAlerts') : undefined
      }
    />
  );
}
