import { listPriceAlerts } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, ResourceView, Screen } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useHourStartMs } from '../../stores/clock';
import {
  useNotificationPermission,
  usePriceAlertThresholds,
} from '../../stores/priceAlerts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import NoHourlyPrices from './NoHourlyPrices';
import ScheduledAlerts from './ScheduledAlerts';
import ThresholdCard from './ThresholdCard';
import { useHasHourlyPrices, usePrices } from './usePrices';

const MIN_THRESHOLD_CT = -20;
const MAX_THRESHOLD_CT = 100;
const DEFAULT_LOW_CT = 25;
const DEFAULT_HIGH_CT = 35;

export default function PriceAlertsScreen() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const prices = usePrices();
  const hasHourlyPrices = useHasHourlyPrices();
  const hourStartMs = useHourStartMs();
  const { permission } = useNotificationPermission();
  const [thresholds, updateThresholds] = usePriceAlertThresholds();
  const { lowCt, highCt } = thresholds;
  const hasThreshold = lowCt !== null || highCt !== null;

  const [requestPermission] = useAsyncAction(async () => {
    useNotificationPermission.setState({
      permission: await platform.requestNotificationPermission(),
    });
  });

  function changeThresholds(changes) {
    updateThresholds(changes);
    if (permission === 'undetermined') {
      requestPermission();
    }
  }

  if (hasHourlyPrices === false) {
    return <NoHourlyPrices title={t('prices.alerts.title')} />;
  }
  return (
    <Screen title={t('prices.alerts.title')} onRefresh={prices.refresh}>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('prices.alerts.declined')}
          action={{
            label: t('prices.alerts.openSettings'),
            onPress: platform.openSettings,
          }}
        />
      )}
      <ThresholdCard
        kind="low"
        icon="trending-down"
        valueCt={lowCt}
        defaultCt={DEFAULT_LOW_CT}
        minCt={MIN_THRESHOLD_CT}
        maxCt={(highCt ?? MAX_THRESHOLD_CT) - 1}
        onChange={valueCt => changeThresholds({ lowCt: valueCt })}
      />
      <ThresholdCard
        kind="high"
        icon="trending-up"
        valueCt={highCt}
        defaultCt={DEFAULT_HIGH_CT}
        minCt={(lowCt ?? MIN_THRESHOLD_CT) + 1}
        maxCt={MAX_THRESHOLD_CT}
        onChange={valueCt => changeThresholds({ highCt: valueCt })}
      />
      {hasThreshold && permission === 'granted' && (
        <ResourceView resource={prices} skeletonHeights={[68]}>
          {({ hourlyPrices }) => (
            <ScheduledAlerts
              alerts={listPriceAlerts(hourlyPrices, thresholds, hourStartMs)}
            />
          )}
        </ResourceView>
      )}
      <Caption>{t('prices.alerts.note')}</Caption>
    </Screen>
  );
}
