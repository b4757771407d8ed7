import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import CarHero from './CarHero';
import ChargeOverrideButton from './ChargeOverrideButton';
import ChargePlanCard from './ChargePlanCard';
import ChargePlanNotice from './ChargePlanNotice';
import ChargeSettingsSheet from './ChargeSettingsSheet';
import ChargeSettingsTiles from './ChargeSettingsTiles';
import DeviceFrame from './DeviceFrame';
import { useDevice } from './deviceResources';
import RecentCharges from './RecentCharges';
import { useDetailScreenProps } from './useDetailScreenProps';

export default function CarScreen({ route }) {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const { resource, device: car, canControl } = useDevice(deviceId);
  const screenProps = useDetailScreenProps(deviceId);
  const [isEditing, setIsEditing] = useState(false);
  const editProps = {
    isDisabled: !canControl,
    onPress: () => setIsEditing(true),
  };

  const footer = car?.plan ? (
    <ChargeOverrideButton car={car} isDisabled={!canControl} />
  ) : (
    <Button label={t('devices.car.setUp.action')} {...editProps} />
  );

  return (
    <DeviceFrame
      resource={resource}
      device={car}
      footer={car && footer}
      {...screenProps}
    >
      {() => (
        <>
          <CarHero car={car} />
          {car.plan ? (
            <>
              <ChargeSettingsTiles plan={car.plan} {...editProps} />
              <ChargePlanNotice car={car} />
              <ChargePlanCard plan={car.plan} />
            </>
          ) : (
            <EmptyState
              icon="clock-check-outline"
              title={t('devices.car.setUp.title')}
              message={t('devices.car.setUp.message')}
            />
          )}
          <RecentCharges deviceId={deviceId} />
          <ChargeSettingsSheet
            car={car}
            isOpen={isEditing}
            isDisabled={!canControl}
            onClose={() => setIsEditing(false)}
          />
        </>
      )}
    </DeviceFrame>
  );
}
