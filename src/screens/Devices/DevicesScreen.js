import { canUseDevices } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ResourceView, Screen } from '../../components';
import { useIsOnline } from '../../stores/connectivity';
import { useConfig } from '../../stores/useConfig';
import { useHome } from '../../stores/useHome';
import DeviceCard from './DeviceCard';
import { useDevices } from './deviceResources';
import DevicesUnavailable from './DevicesUnavailable';

function DeviceList({ devices, contract, connectAction }) {
  const { t } = useTranslation();
  const cards = devices.map(device => (
    <DeviceCard key={device.id} device={device} />
  ));
  // contract is undefined until Home has loaded.
  if (contract !== undefined && !canUseDevices(contract)) {
    return (
      <>
        <DevicesUnavailable contract={contract} />
        {cards}
      </>
    );
  }
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="ev-station"
        title={t('devices.empty.title')}
        message={t('devices.empty.message')}
        action={connectAction}
      />
    );
  }
  return (
    <>
      {cards}
      {connectAction && <Button variant="outlined" {...connectAction} />}
    </>
  );
}

export default function DevicesScreen({ navigation }) {
  const { t } = useTranslation();
  const devices = useDevices();
  const { data: home } = useHome();
  const config = useConfig();
  const isOnline = useIsOnline();
  const vendorCount = config.data?.deviceVendors.length;

  const connectAction = {
    icon: 'plus',
    label: t('devices.connect.title'),
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('ConnectDevice'),
  };

  return (
    <Screen
      title={t('common.tabs.Devices')}
      onRefresh={() => Promise.all([devices.refresh(), config.refresh()])}
    >
      <ResourceView resource={devices} skeletonHeights={[170, 150, 150]}>
        {({ items }) =>
          vendorCount === 0 && items.length === 0 ? (
            <EmptyState
              icon="ev-station"
              title={t('devices.noVendors.title')}
              message={t('devices.noVendors.message')}
            />
          ) : (
            <DeviceList
              devices={items}
              contract={home?.contract}
              connectAction={vendorCount > 0 ? connectAction : null}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
