import {
  findPendingScheduleChange,
  getNextHvacSyncAt,
  validateSchedule,
  validateTargetC,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { authorizeDeviceControl } from '../devices/deviceAccess.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import { getDeviceView } from '../devices/deviceViews.js';
import { advanceSyncTimes, lockDevice } from '../devices/queries.js';
import { toConflictError } from '../deviceVendors/callProvider.js';
import { NotFoundError, throwIfInvalid } from '../errors.js';
import {
  listScheduleEntries,
  markScheduleHandled,
  replaceScheduleEntries,
} from './queries.js';
import { sendClimateCommand } from './syncHvacUnit.js';

/** Sets a unit's mode, its targetC or both. Throws a 409 that says why if the command fails. */
export async function setClimate(context, deviceKey, settings) {
  const device = await authorizeDeviceControl(context, deviceKey, 'hvac');
  if (settings.targetC !== undefined) {
    throwIfInvalid(validateTargetC(settings.targetC));
  }
  const { error } = await sendClimateCommand(context, device, {
    ...device.state,
    ...settings,
  });
  if (error) {
    throw toConflictError(error);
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

async function replaceSchedule(db, deviceId, entries, now) {
  const device = await lockDevice(db, deviceId);
  if (!device) {
    throw new NotFoundError();
  }
  const pendingChange = findPendingScheduleChange(
    await listScheduleEntries(db, deviceId),
    device.scheduleHandledUntil,
    now,
  );
  // A unit that has missed an entry still gets the new schedule's latest one.
  if (!pendingChange) {
    await markScheduleHandled(db, deviceId, now);
  }
  await replaceScheduleEntries(db, deviceId, entries);
  const nextSyncAt = getNextHvacSyncAt(entries, device, now);
  await advanceSyncTimes(db, [{ deviceId, nextSyncAt }]);
  await publishDeviceChanges(db, [device.customerId]);
}

/** Replaces a unit's schedule, which takes effect with its next entry. */
export async function saveSchedule(context, deviceKey, entries) {
  const device = await authorizeDeviceControl(context, deviceKey, 'hvac');
  throwIfInvalid(validateSchedule(entries));
  await runTransaction(context.pool, db =>
    replaceSchedule(db, device.id, entries, context.clock.now()),
  );
  return getSchedule(context, deviceKey);
}
