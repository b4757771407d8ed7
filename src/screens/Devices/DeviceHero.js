import { useTranslation } from 'react-i18next';
import { Figure, HeroCard, StatusPill } from '../../components';
import { colors } from '../../constants';
import { getDeviceStatus, isReachable } from './deviceDisplay';

/** A HeroCard with the device's status and its main figure, grey while it is offline. */
export default function DeviceHero({
  device,
  value,
  unit,
  children,
  ...heroProps
}) {
  const { t } = useTranslation();
  return (
    <HeroCard
      trailing={<StatusPill {...getDeviceStatus(t, device)} />}
      {...heroProps}
    >
      <Figure
        isOnDark
        value={value}
        unit={unit}
        color={
          isReachable(device) ? colors.textOnDark : colors.textSecondaryOnDark
        }
      />
      {children}
    </HeroCard>
  );
}
