import { addMilliseconds } from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';

function getAlertKind(priceCt, { lowCt, highCt }) {
  if (lowCt !== null && priceCt <= lowCt) {
    return 'low';
  }
  return highCt !== null && priceCt >= highCt ? 'high' : null;
}

/**
 * One alert `{ kind, start, end, priceCt }` for each run of consecutive hours
 * at or below lowCt ('low') or at or above highCt ('high') that starts after
 * now. priceCt is the run's lowest or highest. A threshold of null is off.
 */
export function listPriceAlerts(hourlyPrices, thresholds, now) {
  const runs = [];
  for (const { start, priceCt } of hourlyPrices) {
    const kind = getAlertKind(priceCt, thresholds);
    const end = addMilliseconds(start, HOUR_MS);
    const previousRun = runs.at(-1);
    if (previousRun?.kind === kind && end - previousRun.end === HOUR_MS) {
      const selectExtreme = kind === 'low' ? Math.min : Math.max;
      previousRun.end = end;
      previousRun.priceCt = selectExtreme(previousRun.priceCt, priceCt);
    } else if (kind) {
      runs.push({ kind, start: new Date(start), end, priceCt });
    }
  }
  return runs.filter(run => run.start > new Date(now));
}
