import { runTransaction } from '../database/query.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import {
  applyReport,
  callDevice,
  saveReportedDevice,
} from '../devices/deviceReports.js';
import { lockDevice } from '../devices/queries.js';
import { deletePlan } from './queries.js';

/**
 * Deletes a car's plan and lets a waiting car charge at once, as it would
 * without a plan. If that command fails, the car still has its timer.
 */
export async function releaseCar(context, device) {
  const { pool, clock } = context;
  const plan = await runTransaction(pool, async db => {
    await lockDevice(db, device.id);
    await publishDeviceChanges(db, [device.customerId]);
    return deletePlan(db, device.id);
  });
  if (plan && device.state.timerStartAt !== null) {
    const report = await callDevice(context, device, 'setCharging', {
      isCharging: true,
      limitPct: plan.targetPct,
      timerStartAt: null,
    });
    const reportedDevice = applyReport(device, report, clock.now());
    await saveReportedDevice(pool, device, reportedDevice);
  }
}
