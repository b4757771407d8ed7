import { requireSuccess } from './apiClient.js';
import { signUpWithDevices } from './deviceFlows.js';
import { importPrices } from './meteringFlows.js';

/** 18:00 and the next 07:00 in Berlin. */
export const EVENING = '2023-12-01T17:00:00Z';
export const MORNING = '2023-12-02T06:00:00Z';

/**
 * From EVENING on. The cheapest hours are 02:00, 01:00 and 03:00 UTC, at 24,
 * 24.2 and 24.4 ct; the first three cost 35, 35 and 33 ct.
 */
export const NIGHT_PRICES_EUR_MWH = [
  150, 150, 130, 100, 80, 70, 60, 50, 42, 40, 44, 65, 100, 140, 150, 150,
];

/** From EVENING on. The cheapest hours end at MORNING, so the plan has no time to spare. */
export const FALLING_PRICES_EUR_MWH = [...Array(10).fill(90), 30, 20, 10];

/** Imports a night's prices, and plans a new customer's car from 40% to 80%. */
export async function setUpChargePlan(
  server,
  {
    evening = EVENING,
    readyBy = MORNING,
    pricesEurMwh = NIGHT_PRICES_EUR_MWH,
    order,
  } = {},
) {
  if (pricesEurMwh.length > 0) {
    await importPrices(server, evening, pricesEurMwh, 220);
  }
  const { customer, car, ...hvacUnits } = await signUpWithDevices(
    server,
    order,
  );
  // Syncing them through a whole night would only slow the test.
  for (const { path } of Object.values(hvacUnits)) {
    await requireSuccess(customer.delete(path));
  }
  const plan = await requireSuccess(
    customer.put(`${car.path}/plan`, { readyBy, targetPct: 80 }),
  );
  return { customer, car, plan };
}

/** A plan's slots as 'HH:mm-HH:mm' in UTC. */
export function listSlotTimes({ slotDetails }) {
  return slotDetails.map(
    ({ start, end }) => `${start.slice(11, 16)}-${end.slice(11, 16)}`,
  );
}

/** Removes what one charging test would leave for the next. */
export async function clearChargingData(server) {
  await server.queryRows('delete from devices');
  await server.queryRows('delete from hourly_prices');
}
