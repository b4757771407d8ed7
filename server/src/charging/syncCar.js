import {
  advanceChargePlan,
  getChargingCommand,
  getNextCarSyncAt,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import {
  applyReport,
  callDevice,
  saveReportedDevice,
} from '../devices/deviceReports.js';
import { lockDevice } from '../devices/queries.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { listPlanningPrices } from './planningPrices.js';
import { findPlan, insertCharge, savePlans } from './queries.js';

/** A device as the car that the domain's charging functions take. */
export function toCar({ state, online, lastSeenAt }) {
  return { ...state, online, observedAt: lastSeenAt };
}

// A lasting failure sends one e-mail, and an intermittent one sends one a day.
function isNewFailure(previousPlan, plan) {
  return (
    plan.status === 'failed' &&
    previousPlan.status !== 'failed' &&
    previousPlan.readyBy.getTime() !== plan.notifiedReadyBy?.getTime()
  );
}

function enqueueFailureEmail(db, device, plan) {
  return enqueueCustomerEmail(db, device.customerId, {
    template: `devices.failureEmails.${plan.failureReason}`,
    values: {
      carName: device.name,
      batteryPct: device.state.batteryPct,
      targetPct: plan.targetPct,
      readyTime: plan.readyTime,
    },
  });
}

async function advancePlan(db, previousPlan, step) {
  const { contract, previousDevice, device, now } = step;
  const { plan, finishedCharge } = advanceChargePlan(previousPlan, {
    previousCar: toCar(previousDevice),
    car: toCar(device),
    now,
    hourlyPrices: await listPlanningPrices(db, contract, previousPlan, now),
  });
  if (finishedCharge) {
    await insertCharge(db, device.id, finishedCharge);
  }
  if (isNewFailure(previousPlan, plan)) {
    plan.notifiedReadyBy = previousPlan.readyBy;
    await enqueueFailureEmail(db, device, plan);
  }
  await savePlans(db, [{ ...plan, deviceId: device.id }]);
  return plan;
}

/** Stores a report, advances the plan, and returns the command that the car needs, or null. */
export function recordCarReport(
  { pool, clock },
  { id, contract },
  report,
  changePlan,
) {
  return runTransaction(pool, async db => {
    const previousDevice = await lockDevice(db, id);
    if (!previousDevice) {
      return null;
    }
    const now = clock.now();
    const device = applyReport(previousDevice, report, now);
    const storedPlan = await findPlan(db, id);
    const previousPlan = changePlan ? changePlan(storedPlan) : storedPlan;
    const step = { contract, previousDevice, device, now };
    const plan = previousPlan && (await advancePlan(db, previousPlan, step));
    const nextSyncAt = getNextCarSyncAt(plan, toCar(device), now);
    await saveReportedDevice(db, previousDevice, { ...device, nextSyncAt });
    if (changePlan || plan?.status !== storedPlan?.status) {
      await publishDeviceChanges(db, [device.customerId]);
    }
    return plan && getChargingCommand(plan, toCar(device), now);
  });
}

/**
 * Reads a car's state, advances its plan, starts or stops it, and resolves to
 * the last report. device includes its `contract`. The optional changePlan maps
 * the stored plan first. No database connection is held during a vendor call.
 */
export async function syncCar(context, device, changePlan) {
  const report = await callDevice(context, device, 'getState');
  const command = await recordCarReport(context, device, report, changePlan);
  if (!command) {
    return report;
  }
  const nextReport = await callDevice(context, device, 'setCharging', command);
  await recordCarReport(context, device, nextReport);
  return nextReport;
}
