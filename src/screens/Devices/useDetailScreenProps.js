import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '../../api/ApiError';
import { syncDevice } from '../../api/devices';
import { reloadDevices } from './deviceResources';

// If the sync fails, the reload shows why: the device or the phone is offline.
async function fetchFreshState(deviceId) {
  await syncDevice(deviceId).catch(logUnexpectedError);
  await reloadDevices();
}

/**
 * The Screen props of a device's main screen. It asks the vendor for the current
 * state on opening and on pull-to-refresh.
 */
export function useDetailScreenProps(deviceId) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    fetchFreshState(deviceId);
  }, [deviceId]);

  return {
    onRefresh: () => fetchFreshState(deviceId),
    action: {
      icon: 'cog-outline',
      label: t('devices.settings.title'),
      onPress: () => navigation.navigate('DeviceSettings', { deviceId }),
    },
  };
}
