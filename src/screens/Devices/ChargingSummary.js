import { canUseDevices } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useHome } from '../../stores/useHome';
import ChargeFailureBanner from './ChargeFailureBanner';
import { describeCharging, KIND_ICONS } from './deviceDisplay';
import { useDevices } from './deviceResources';

function CarSummary({ car }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const navigation = useNavigation();
  const { status, targetPct, readyTime, costEur } = car.plan;
  const openCar = () => navigation.navigate('Car', { deviceId: car.id });
  const action = { label: t('devices.summary.openCar'), onPress: openCar };

  if (car.needsReconnect) {
    return (
      <Banner
        tone="warning"
        icon="link-variant-off"
        message={t('devices.summary.disconnected', { name: car.name })}
        action={action}
      />
    );
  }
  if (status === 'failed') {
    return <ChargeFailureBanner car={car} action={action} />;
  }
  return (
    <ListRow
      icon={KIND_ICONS.ev}
      title={describeCharging(t, car)}
      caption={t('devices.summary.caption', {
        name: car.name,
        targetPct,
        readyTime,
      })}
      value={costEur === null ? null : formatEur(costEur)}
      onPress={openCar}
    />
  );
}

function CarSummaries() {
  const devices = useDevices().data?.items ?? [];
  return devices
    .filter(({ plan }) => plan && plan.status !== 'done')
    .map(car => <CarSummary key={car.id} car={car} />);
}

/** For Home: each car's planned charge, or the banner of its failed one. */
export default function ChargingSummary() {
  const { data: home } = useHome();
  return canUseDevices(home?.contract) ? <CarSummaries /> : null;
}
