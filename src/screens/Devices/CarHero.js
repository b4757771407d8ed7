import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { describePlugState, isReachable } from './deviceDisplay';
import DeviceHero from './DeviceHero';

export default function CarHero({ car }) {
  const { t } = useTranslation();
  const { formatKwh } = useFormat();
  const { state, plan } = car;
  return (
    <DeviceHero
      device={car}
      tag={describePlugState(t, state)}
      tagIcon={state.pluggedIn ? 'power-plug' : 'power-plug-off'}
      value={t('devices.percent', { value: state.batteryPct })}
      unit={
        plan?.energyKwh > 0 &&
        t('devices.car.remaining', { energy: formatKwh(plan.energyKwh, 1) })
      }
    >
      <ProgressBar
        isOnDark
        fraction={state.batteryPct / 100}
        label={t('devices.car.battery')}
        color={isReachable(car) ? colors.gold : colors.muted}
      />
    </DeviceHero>
  );
}
