import {
  applyChargeOverride,
  applyChargeSettings,
  validateChargeSettings,
} from '@arnika/domain';
import {
  authorizeDeviceControl,
  requireOwnDevice,
} from '../devices/deviceAccess.js';
import { getDeviceView } from '../devices/deviceViews.js';
import { toConflictError } from '../deviceVendors/callProvider.js';
import { ConflictError, NotFoundError, throwIfInvalid } from '../errors.js';
import { createPage, PAGE_QUERY_LIMIT } from '../http/paging.js';
import { findPlan, listCharges, sumCharges } from './queries.js';
import { releaseCar } from './releaseCar.js';
import { recordCarReport, syncCar } from './syncCar.js';

const setOverride = plan => applyChargeOverride(plan, true);
const clearOverride = plan => applyChargeOverride(plan, false);

export async function getPlan(context, deviceKey) {
  const { plan } = await getDeviceView(context, deviceKey);
  if (!plan) {
    throw new NotFoundError();
  }
  return plan;
}

/** Saves `{ readyBy, targetPct }` and plans. The worker retries a car that does not respond. */
export async function saveChargeSettings(context, deviceKey, settings) {
  const device = await authorizeDeviceControl(context, deviceKey, 'ev');
  throwIfInvalid(validateChargeSettings(settings, context.clock.now()));
  await syncCar(context, device, plan => applyChargeSettings(plan, settings));
  return getPlan(context, deviceKey);
}

export async function stopSmartCharging(context, deviceKey) {
  const device = await authorizeDeviceControl(context, deviceKey, 'ev');
  await releaseCar(context, device);
}

async function authorizePlanOverride(context, deviceKey) {
  const device = await authorizeDeviceControl(context, deviceKey, 'ev');
  if (!(await findPlan(context.pool, device.id))) {
    throw new ConflictError({ code: 'NO_CHARGE_PLAN' });
  }
  return device;
}

/** "Charge now". Throws a 409 that says why, and keeps the plan, if the car does not start. */
export async function startImmediateCharging(context, deviceKey) {
  const device = await authorizePlanOverride(context, deviceKey);
  const report = await syncCar(context, device, setOverride);
  // A sleeping car is waking up, and the worker repeats the command.
  if (report.error && report.error.reason !== 'asleep') {
    await recordCarReport(context, device, report, clearOverride);
    throw toConflictError(report.error);
  }
  const { state, plan } = await getDeviceView(context, deviceKey);
  if (!plan?.isImmediate) {
    throw new ConflictError({
      code: state.pluggedIn ? 'CAR_AT_TARGET' : 'CAR_UNPLUGGED',
    });
  }
  return plan;
}

/** Undoes "Charge now". */
export async function returnToPlan(context, deviceKey) {
  const device = await authorizePlanOverride(context, deviceKey);
  await syncCar(context, device, clearOverride);
  return getPlan(context, deviceKey);
}

/** A page of a car's finished charges, with the totals of all of them. */
export async function getChargePage({ pool }, deviceKey, cursor) {
  const { id } = await requireOwnDevice(pool, deviceKey);
  const rows = await listCharges(pool, id, { cursor, limit: PAGE_QUERY_LIMIT });
  return {
    ...createPage(rows, charge => charge.id),
    ...(await sumCharges(pool, id)),
  };
}
