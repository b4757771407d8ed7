import { roundToCent, sumEur } from '../money/money.js';

/**
 * A cost beside that of charging at once: `{ costEur, immediateCostEur,
 * savingEur }`. An amount that rests on an unknown (null) cost is null.
 */
export function compareChargingCosts(costCt, immediateCostCt) {
  const [costEur, immediateCostEur] = [costCt, immediateCostCt].map(amountCt =>
    amountCt === null ? null : roundToCent(amountCt / 100),
  );
  const isKnown = costEur !== null && immediateCostEur !== null;
  return {
    costEur,
    immediateCostEur,
    savingEur: isKnown ? sumEur([immediateCostEur, -costEur]) : null,
  };
}
