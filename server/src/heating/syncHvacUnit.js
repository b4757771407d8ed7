import {
  findPendingScheduleChange,
  getNextHvacSyncAt,
  getRetrySyncAt,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import {
  applyReport,
  callDevice,
  saveReportedDevice,
} from '../devices/deviceReports.js';
import { lockDevice } from '../devices/queries.js';
import { listScheduleEntries, markScheduleHandled } from './queries.js';

/** Stores a report, and returns the scheduled change that the unit still lacks, or null. */
function recordReport({ pool, clock }, deviceId, report) {
  return runTransaction(pool, async db => {
    const previousDevice = await lockDevice(db, deviceId);
    if (!previousDevice) {
      return null;
    }
    const now = clock.now();
    const device = applyReport(previousDevice, report, now);
    const entries = await listScheduleEntries(db, deviceId);
    const pendingChange = device.online
      ? findPendingScheduleChange(entries, device.scheduleHandledUntil, now)
      : null;
    const nextSyncAt = pendingChange
      ? getRetrySyncAt(now)
      : getNextHvacSyncAt(entries, device, now);
    await saveReportedDevice(db, previousDevice, { ...device, nextSyncAt });
    return pendingChange;
  });
}

/**
 * Sends `{ mode, targetC }` to a unit, where it holds until the schedule's next
 * entry. Resolves to the report.
 */
export async function sendClimateCommand(context, device, { mode, targetC }) {
  const sentAt = context.clock.now();
  const report = await callDevice(context, device, 'setClimate', {
    mode,
    targetC,
  });
  if (!report.error) {
    await markScheduleHandled(context.pool, device.id, sentAt);
  }
  await recordReport(context, device.id, report);
  return report;
}

/** Reads a unit's state and applies its latest schedule entry, if that is still to do. */
export async function syncHvacUnit(context, device) {
  const report = await callDevice(context, device, 'getState');
  const pendingChange = await recordReport(context, device.id, report);
  if (pendingChange) {
    await sendClimateCommand(context, device, pendingChange);
  }
}
