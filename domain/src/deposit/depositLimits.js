import { MICRO_CT_PER_EUR, toMilliCt } from '../money/money.js';
import { INTERVALS_PER_YEAR } from '../usage/projection.js';

const STANDARD_MAX_DEPOSIT_EUR = 300;

/** A twelfth of the yearly cost at a Projection, rounded up to whole euros. */
export function calculateRecommendedDepositEur(
  { workPriceCt, baseFeeEur },
  projection,
) {
  // Both terms are multiplied by intervalCount, so that only the last step divides.
  const intervalCount = BigInt(projection.intervalCount);
  const energyCost =
    BigInt(projection.energyWh) *
    BigInt(INTERVALS_PER_YEAR * toMilliCt(workPriceCt));
  const baseFees =
    BigInt(Math.round(12 * baseFeeEur * MICRO_CT_PER_EUR)) * intervalCount;
  const divisor = BigInt(12 * MICRO_CT_PER_EUR) * intervalCount;
  return Number((energyCost + baseFees + divisor - BigInt(1)) / divisor);
}

/** The lowest and highest deposit that goes with a recommendation. */
export function getDepositLimits(recommendedEur) {
  const minEur = Math.ceil((7 * recommendedEur) / 10);
  const maxEur =
    minEur > STANDARD_MAX_DEPOSIT_EUR
      ? recommendedEur
      : STANDARD_MAX_DEPOSIT_EUR;
  return { minEur, maxEur };
}

/** The deposit that a new contract starts with. */
export function getInitialDepositEur(recommendedEur) {
  return Math.min(recommendedEur, getDepositLimits(recommendedEur).maxEur);
}

/** A violation unless amountEur is whole euros within the limits. */
export function validateDeposit(amountEur, { minEur, maxEur }) {
  if (
    Number.isInteger(amountEur) &&
    amountEur >= minEur &&
    amountEur <= maxEur
  ) {
    return null;
  }
  return {
    code: 'DEPOSIT_OUT_OF_RANGE',
    field: 'amountEur',
    values: { minEur, maxEur },
  };
}
