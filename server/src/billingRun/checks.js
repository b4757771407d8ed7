import { listBlockedSettlements } from './queries.js';

const CAUSE_DESCRIPTIONS = {
  opening_reading_missing: date =>
    `no reading within 14 days of the start date ${date}; use "readings add"`,
  price_missing: date => `a price is missing on ${date}; use "prices import"`,
  rates_missing: date =>
    `disclosures.json has no levies or no grid area for its postcode on ${date}`,
};

export default async function checkSettlements({ pool }) {
  const settlements = await listBlockedSettlements(pool);
  return settlements.map(
    ({ contractId, periodEnd, cause, causeDate }) =>
      `Blocked settlement: contract ${contractId}, period ending ${periodEnd}: ` +
      CAUSE_DESCRIPTIONS[cause](causeDate),
  );
}
