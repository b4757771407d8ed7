import { useTranslation } from 'react-i18next';
import { StatTile, TileRow } from '../../components';
import { useToday } from '../../stores/clock';
import { describeDay } from './deviceDisplay';

export default function ChargeSettingsTiles({ plan, ...tileProps }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <TileRow>
      <StatTile
        icon="clock-edit-outline"
        label={t('devices.car.readyBy')}
        value={plan.readyTime}
        caption={describeDay(t, plan.readyBy, today)}
        {...tileProps}
      />
      <StatTile
        icon="battery-charging-high"
        label={t('devices.car.target')}
        value={t('devices.percent', { value: plan.targetPct })}
        caption={t('devices.car.battery')}
        {...tileProps}
      />
    </TileRow>
  );
}
