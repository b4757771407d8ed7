import { MAX_DEVICE_NAME_LENGTH, validateDeviceName } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  deleteChargePlan,
  removeDevice,
  renameDevice,
} from '../../api/devices';
import {
  Button,
  FormTextField,
  KeyValueRow,
  ListGroup,
  ListRow,
  SectionCard,
} from '../../components';
import { colors } from '../../constants';
import { openTab } from '../../navigation/navigationRef';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { useFormSubmit } from '../../utils/useFormSubmit';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import { KIND_ICONS } from './deviceDisplay';
import DeviceFrame from './DeviceFrame';
import {
  reloadDevices,
  updateCachedDevice,
  useDevice,
} from './deviceResources';

/** A row that asks before it calls onConfirm. Its texts are under textKey. */
function ConfirmedActionRow({
  textKey,
  device,
  icon,
  isDestructive,
  onConfirm,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getText = name => t(`${textKey}.${name}`, { name: device.name });
  const [runAction, isBusy] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon,
      title: getText('question'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive,
    });
    if (isConfirmed) {
      await onConfirm();
      showToast(getText('done'));
    }
  });
  return (
    <ListRow
      icon={icon}
      tone={isDestructive ? 'error' : 'neutral'}
      title={getText('label')}
      titleColor={isDestructive ? colors.error : colors.text}
      isDisabled={isBusy || !isOnline}
      onPress={runAction}
    />
  );
}

function DeviceSettings({ device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { name: device.name } });
  const { isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const [submitForm, isSubmitting] = useFormSubmit(form, async ({ name }) => {
    updateCachedDevice(device.id, await renameDevice(device.id, name));
    allowLeaving();
    navigation.goBack();
  });

  async function stopSmartCharging() {
    await deleteChargePlan(device.id);
    await reloadDevices();
  }

  async function removeAndLeave() {
    await removeDevice(device.id);
    allowLeaving();
    openTab('Devices');
    await reloadDevices();
  }

  return (
    <>
      <SectionCard
        icon={KIND_ICONS[device.kind]}
        title={t(`devices.kinds.${device.kind}`)}
      >
        <FormTextField
          form={form}
          name="name"
          label={t('devices.settings.name')}
          validate={validateDeviceName}
          maxLength={MAX_DEVICE_NAME_LENGTH}
          autoComplete="off"
          onSubmitEditing={submitForm}
        />
        <KeyValueRow
          label={t('devices.settings.vendor')}
          value={device.vendorName}
        />
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          isDisabled={!isDirty || !isOnline}
          onPress={submitForm}
        />
      </SectionCard>
      <ListGroup>
        {device.plan && (
          <ConfirmedActionRow
            textKey="devices.settings.stopPlan"
            device={device}
            icon="pause-circle-outline"
            onConfirm={stopSmartCharging}
          />
        )}
        <ConfirmedActionRow
          textKey="devices.settings.remove"
          device={device}
          icon="trash-can-outline"
          isDestructive
          onConfirm={removeAndLeave}
        />
      </ListGroup>
    </>
  );
}

export default function DeviceSettingsScreen({ route }) {
  const { t } = useTranslation();
  const { resource, device } = useDevice(route.params.deviceId);
  return (
    <DeviceFrame
      resource={resource}
      device={device}
      title={t('devices.settings.title')}
    >
      {() => <DeviceSettings device={device} />}
    </DeviceFrame>
  );
}
