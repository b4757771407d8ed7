import Big from 'big.js';
import { countDays, countDaysInMonth, splitByMonth } from '../time/calendar.js';

// Energy is counted in whole Wh and prices in whole 0.001 ct/kWh (milliCt).
// Their product is a whole number of 0.000001 ct (microCt), so sums of energy
// cost are exact and are rounded once, when they become euros.

export const MICRO_CT_PER_EUR = 100_000_000;

/** Rounds half up, away from zero. amountEur is a number, string or Big. */
export function roundToCent(amountEur) {
  // Adding 0 turns -0 into 0.
  return new Big(amountEur).round(2, Big.roundHalfUp).toNumber() + 0;
}

/** The exact sum of amounts that are whole cents. */
export function sumEur(amountsEur) {
  const totalCt = amountsEur.reduce(
    (sum, amountEur) => sum + Math.round(amountEur * 100),
    0,
  );
  return totalCt / 100;
}

/** Converts kWh with up to three decimals to whole Wh. */
export function toWh(valueKwh) {
  return Math.round(valueKwh * 1000);
}

/** Converts ct with up to three decimals to whole milliCt. */
export function toMilliCt(priceCt) {
  return Math.round(priceCt * 1000);
}

/** The exact cost of whole Wh at one price. */
export function calculateEnergyCostMicroCt(energyWh, priceCt) {
  return energyWh * toMilliCt(priceCt);
}

/** Converts microCt to euros, rounded half up, away from zero, to the cent. */
export function roundMicroCtToEur(costMicroCt) {
  const costCt = Math.round(Math.abs(costMicroCt) / 1_000_000);
  // Subtracting from 0 avoids -0.
  return (costMicroCt < 0 ? 0 - costCt : costCt) / 100;
}

// The least common multiple of 28, 29, 30 and 31: a day of any month is a
// whole number of these parts.
const PARTS_PER_MONTH = 377_580;

/** The base fee of a period, daily pro rata within part months, to the cent. */
export function calculateBaseFeeEur(baseFeeEur, period) {
  const partCount = splitByMonth(period).reduce(
    (sum, { start, end }) =>
      sum + (countDays(start, end) * PARTS_PER_MONTH) / countDaysInMonth(start),
    0,
  );
  const baseFeeCt = Math.round(baseFeeEur * 100);
  return Math.round((baseFeeCt * partCount) / PARTS_PER_MONTH) / 100;
}
