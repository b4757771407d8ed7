import { toWh } from '../money/money.js';
import { countDays } from '../time/calendar.js';
import { INTERVALS_PER_DAY, projectEnergyWh } from './projection.js';

// The register is cumulative: it shows what the contract's first meter would
// show had it never been exchanged. A reading counts at 00:00 of its date.

/** Turns sorted readings into one `{ date, registerWh }` per date. */
export function listRegisterPoints(readings) {
  const points = [];
  let offsetWh = 0;
  readings.forEach((reading, index) => {
    const valueWh = toWh(reading.valueKwh);
    const isNewMeter =
      index > 0 && reading.meterIndex !== readings[index - 1].meterIndex;
    if (isNewMeter) {
      offsetWh = points.at(-1).registerWh - valueWh;
    } else {
      points.push({ date: reading.readAt, registerWh: valueWh + offsetWh });
    }
  });
  return points;
}

/**
 * The register at 00:00 of date, in whole Wh: interpolated between readings,
 * and projected before the first and after the last. Without readings it is 0
 * at the start of supply.
 */
export function getRegisterWh({ contract, registerPoints, projection }, date) {
  const previousPoint = registerPoints.findLast(point => point.date <= date);
  const nextPoint = registerPoints.find(point => point.date > date);
  if (previousPoint && nextPoint) {
    const increaseWh = nextPoint.registerWh - previousPoint.registerWh;
    const elapsedDayCount = countDays(previousPoint.date, date);
    const dayCount = countDays(previousPoint.date, nextPoint.date);
    return (
      previousPoint.registerWh +
      Math.round((increaseWh * elapsedDayCount) / dayCount)
    );
  }
  const nearestPoint = previousPoint ??
    nextPoint ?? { date: contract.startDate, registerWh: 0 };
  const intervalCount = countDays(nearestPoint.date, date) * INTERVALS_PER_DAY;
  return nearestPoint.registerWh + projectEnergyWh(projection, intervalCount);
}

/** Whether getRegisterWh has to project the value for date. */
export function isRegisterEstimated({ registerPoints }, date) {
  return (
    registerPoints.length === 0 ||
    date < registerPoints[0].date ||
    date > registerPoints.at(-1).date
  );
}
