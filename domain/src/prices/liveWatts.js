/** How often a smart meter's power is sent to the app. */
export const LIVE_WATTS_INTERVAL_MS = 10_000;

/** The age from which a power value no longer counts as live. */
export const LIVE_WATTS_TIMEOUT_MS = 30_000;

/** What one hour at watts costs, in ct. */
export function calculateHourlyCostCt(watts, priceCt) {
  return (watts * priceCt) / 1000;
}
