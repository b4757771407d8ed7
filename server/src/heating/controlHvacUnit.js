import {
  getNextHvacSyncAt,
  validateSchedule,
  validateTargetC,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { authorizeDeviceControl } from '../devices/deviceAccess.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import { getDeviceView } from '../devices/deviceViews.js';
import { advanceSyncTimes, lockDevice } from '../devices/queries.js';
import { explainProviderError } from '../deviceVendors/callProvider.js';
import { NotFoundError, throwIfInvalid } from '../errors.js';
import { markScheduleHandled, replaceScheduleEntries } from './queries.js';
import { sendClimateCommand } from './syncHvacUnit.js';

/** Sets a unit's mode, its targetC or both. Throws a 409 that says why if it does not obey. */
export async function setClimate(context, deviceKey, settings) {
  const { device } = await authorizeDeviceControl(context, deviceKey, 'hvac');
  if (settings.targetC !== undefined) {
    throwIfInvalid(validateTargetC(settings.targetC));
  }
  const { error } = await sendClimateCommand(context, device, {
    ...device.state,
    ...settings,
  });
  if (error) {
    throw explainProviderError(error);
  }
  return getDeviceView(context, deviceKey);
}

export async function getSchedule(context, deviceKey) {
  const { schedule } = await getDeviceView(context, deviceKey);
  if (!schedule) {
    throw new NotFoundError();
  }
  return schedule;
}

/** Replaces a unit's schedule, which takes effect with its next entry. */
export async function saveSchedule(context, deviceKey, entries) {
  const { device } = await authorizeDeviceControl(context, deviceKey, 'hvac');
  throwIfInvalid(validateSchedule(entries));
  const now = context.clock.now();
  await runTransaction(context.pool, async db => {
    if (!(await lockDevice(db, device.id))) {
      throw new NotFoundError();
    }
    await replaceScheduleEntries(db, device.id, entries);
    await markScheduleHandled(db, device.id, now);
    const nextSyncAt = getNextHvacSyncAt(entries, device, now);
    await advanceSyncTimes(db, [{ deviceId: device.id, nextSyncAt }]);
    await publishDeviceChanges(db, [device.customerId]);
  });
  return getSchedule(context, deviceKey);
}
