import { listPriceAlerts } from '@arnika/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocketEvent } from '../../api/socket';
import i18n from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { usePlatform } from '../../platform/PlatformContext';
import { getNow } from '../../stores/clock';
import { useConnectivity } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { getToken } from '../../stores/session';
import { showErrorToast } from '../../utils/toasts';
import {
  useNotificationPermission,
  usePriceAlertThresholds,
} from '../../stores/priceAlerts';
import { useHasHourlyPrices, usePrices } from './usePrices';

function scheduleAlerts(platform, alerts) {
  const notifications = alerts.map(alert => ({
    id: `price-${alert.kind}-${alert.start.toISOString()}`,
    title: i18n.t(`prices.alerts.${alert.kind}.notificationTitle`, alert),
    body: i18n.t(`prices.alerts.${alert.kind}.notificationBody`, alert),
    timestamp: alert.start.getTime(),
  }));
  platform
    .replaceScheduledNotifications({
      channelName: i18n.t('prices.alerts.title'),
      notifications,
    })
    .catch(showErrorToast);
}

/** The permission can change in the system settings, so it is read on each return. */
function usePermissionRefresh(platform) {
  const isForeground = useConnectivity(state => state.isForeground);
  useEffect(() => {
    platform
      .getNotificationPermission()
      .then(
        permission => useNotificationPermission.setState({ permission }),
        showErrorToast,
      );
  }, [platform, isForeground]);
}

/** Alerts outlive the app's process, but not the session that scheduled them. */
function useCancellationAtLogOut(platform) {
  useEffect(() => {
    const token = getToken();
    return () => {
      if (getToken() !== token) {
        scheduleAlerts(platform, []);
      }
    };
  }, [platform]);
}

/** Keeps the prices current, and their alerts scheduled, while a customer is logged in. */
export function usePriceAlertScheduling() {
  const platform = usePlatform();
  const { language } = useTranslation().i18n;
  const { permission } = useNotificationPermission();
  const [thresholds] = usePriceAlertThresholds();
  const hasHourlyPrices = useHasHourlyPrices();
  const { data: prices, refresh } = usePrices();

  useSocketEvent('prices:update', () => invalidateResources('prices'));
  useSocketEvent('connect', refresh);
  usePermissionRefresh(platform);
  useCancellationAtLogOut(platform);
  useEffect(
    () =>
      platform.addNotificationPressListener(() =>
        navigationRef.navigate('Prices'),
      ),
    [platform],
  );

  useEffect(() => {
    if (permission === 'denied' || hasHourlyPrices === false) {
      scheduleAlerts(platform, []);
    } else if (permission === 'granted' && prices) {
      scheduleAlerts(
        platform,
        listPriceAlerts(prices.hourlyPrices, thresholds, getNow()),
      );
    }
  }, [platform, permission, hasHourlyPrices, prices, thresholds, language]);
}
