import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveClimate } from '../../api/devices';
import { Button, Caption, ListRow, SectionCard } from '../../components';
import { useToday } from '../../stores/clock';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import ClimateFields from './ClimateFields';
import {
  describeClimate,
  describeNextChange,
  describeRoomTemperature,
  MODE_ICONS,
} from './deviceDisplay';
import DeviceFrame from './DeviceFrame';
import DeviceHero from './DeviceHero';
import { updateCachedDevice, useDevice } from './deviceResources';
import { useDetailScreenProps } from './useDetailScreenProps';

export default function HvacScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { deviceId } = route.params;
  const { resource, device, canControl } = useDevice(deviceId);
  const screenProps = useDetailScreenProps(deviceId);

  const [changes, setChanges] = useState({});
  const hasChanges =
    canControl &&
    Object.keys(changes).some(key => changes[key] !== device.state[key]);
  useUnsavedChangesGuard(hasChanges);

  const [applyChanges, isApplying] = useAsyncAction(async () => {
    try {
      updateCachedDevice(deviceId, await saveClimate(deviceId, changes));
      showToast(t('devices.hvac.applied', { name: device.name }));
    } finally {
      // After a refusal, this restores the unit's real values.
      setChanges({});
    }
  });

  const applyButton = (
    <Button
      label={t('devices.hvac.apply')}
      isBusy={isApplying}
      isDisabled={!hasChanges}
      onPress={applyChanges}
    />
  );

  return (
    <DeviceFrame
      resource={resource}
      device={device}
      footer={device && applyButton}
      {...screenProps}
    >
      {() => (
        <>
          <DeviceHero
            device={device}
            tag={describeClimate(t, device.state)}
            tagIcon={MODE_ICONS[device.state.mode]}
            {...describeRoomTemperature(t, device.state)}
          />
          <SectionCard icon="thermometer" title={t('devices.hvac.controls')}>
            <ClimateFields
              climate={{ ...device.state, ...(hasChanges && changes) }}
              isDisabled={!canControl || isApplying}
              onChange={change => setChanges({ ...changes, ...change })}
            />
          </SectionCard>
          <ListRow
            icon="calendar-clock"
            title={t('devices.schedule.title')}
            caption={describeNextChange(t, device.schedule, today)}
            onPress={() => navigation.navigate('HvacSchedule', { deviceId })}
          />
          {device.schedule.nextChange && (
            <Caption align="center">{t('devices.hvac.holdsUntil')}</Caption>
          )}
        </>
      )}
    </DeviceFrame>
  );
}
