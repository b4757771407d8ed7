import { useTranslation } from 'react-i18next';
import { returnToChargePlan, startImmediateCharging } from '../../api/devices';
import { Button } from '../../components';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { updateCachedDevice } from './deviceResources';

/** "Charge now", or "Back to the plan" while that is on. */
export default function ChargeOverrideButton({ car, isDisabled }) {
  const { t } = useTranslation();
  const { isImmediate, status, hasEnoughTime } = car.plan;
  // Without enough time the car is charging at once anyway.
  const canOverride = car.state.pluggedIn && status !== 'done' && hasEnoughTime;
  const [toggleOverride, isBusy] = useAsyncAction(async () => {
    const sendRequest = isImmediate
      ? returnToChargePlan
      : startImmediateCharging;
    updateCachedDevice(car.id, { plan: await sendRequest(car.id) });
  });
  return (
    <Button
      variant={isImmediate ? 'outlined' : 'primary'}
      label={t(
        isImmediate ? 'devices.car.backToPlan' : 'devices.car.chargeNow',
      )}
      isBusy={isBusy}
      isDisabled={isDisabled || !(isImmediate || canOverride)}
      onPress={toggleOverride}
    />
  );
}
