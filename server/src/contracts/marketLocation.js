import { executeStatement } from '../database/query.js';
import { OperatorError } from '../errors.js';

/**
 * Completes ten digits to a market location ID. By the BDEW's rule, every second
 * digit counts twice, and the check digit brings the sum to a multiple of ten.
 */
export function appendCheckDigit(digits) {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 2),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/** Validates a market location ID from the command line, ignoring spaces. */
export function parseMarketLocationId(value) {
  const marketLocationId = value.replace(/\s/g, '');
  if (!/^[1-9]\d{10}$/.test(marketLocationId)) {
    throw new OperatorError(
      `Market location ID "${value}" is not 11 digits without a leading zero`,
    );
  }
  if (appendCheckDigit(marketLocationId.slice(0, 10)) !== marketLocationId) {
    throw new OperatorError(
      `Market location ID "${value}" does not match its check digit`,
    );
  }
  return marketLocationId;
}

export function saveMarketLocationId(db, contractId, marketLocationId) {
  return executeStatement(
    db,
    'update contracts set market_location_id = $2 where id = $1',
    [contractId, marketLocationId],
  );
}
