import { getNextReadyBy, TARGET_PCT_LIMITS } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChargePlan } from '../../api/devices';
import { AppText, Button, Sheet, Stepper, TimeField } from '../../components';
import { getNow } from '../../stores/clock';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { updateCachedDevice } from './deviceResources';

const DEFAULT_SETTINGS = { readyTime: '07:00', targetPct: 80 };
const TARGET_STEP_PCT = 5;

function ChargeSettingsForm({ car, isDisabled, onClose }) {
  const { t } = useTranslation();
  const savedSettings = car.plan ?? DEFAULT_SETTINGS;
  const [readyTime, setReadyTime] = useState(savedSettings.readyTime);
  const [targetPct, setTargetPct] = useState(savedSettings.targetPct);

  const [saveSettings, isSaving] = useAsyncAction(async () => {
    const readyBy = getNextReadyBy(readyTime, getNow());
    const plan = await saveChargePlan(car.id, { readyBy, targetPct });
    updateCachedDevice(car.id, { plan });
    onClose();
  });

  return (
    <>
      <TimeField
        label={t('devices.car.readyBy')}
        hint={t('devices.car.readyByHint')}
        value={readyTime}
        onChange={setReadyTime}
      />
      <AppText variant="label" isBold>
        {t('devices.car.target')}
      </AppText>
      <Stepper
        label={t('devices.car.target')}
        variant="headline"
        value={targetPct}
        min={TARGET_PCT_LIMITS.minimum}
        max={TARGET_PCT_LIMITS.maximum}
        step={TARGET_STEP_PCT}
        formatValue={value => t('devices.percent', { value })}
        onChange={setTargetPct}
      />
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={saveSettings}
      />
    </>
  );
}

export default function ChargeSettingsSheet({ isOpen, ...formProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('devices.car.settingsTitle')}
      onClose={formProps.onClose}
    >
      <ChargeSettingsForm {...formProps} />
    </Sheet>
  );
}
