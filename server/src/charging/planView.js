import {
  getHourStart,
  splitIntoSlots,
  summarizeChargePlan,
} from '@arnika/domain';
import { findCurrentContract } from '../contracts/queries.js';
import { listPlanningPrices } from './planningPrices.js';
import { findPlan } from './queries.js';

/** A car's plan with its cost and with every hour that it chose from, or null. */
export async function getPlanView({ pool, clock }, device) {
  const plan = await findPlan(pool, device.id);
  if (!plan) {
    return null;
  }
  const { slots, readyBy, updatedAt } = plan;
  const contract = await findCurrentContract(
    pool,
    device.customerId,
    clock.now(),
  );
  const prices = await listPlanningPrices(pool, contract, plan, updatedAt);
  const start = getHourStart(updatedAt);
  const endMs = Math.max(readyBy, slots.at(-1)?.end ?? 0);
  return {
    ...plan,
    ...summarizeChargePlan(plan, device.state, prices),
    slots: slots.map(slot => slot.start),
    slotDetails: slots,
    chargedKwh: plan.session?.energyKwh ?? 0,
    hourlyPrices: splitIntoSlots(start, endMs - start, prices),
  };
}
