import { executeStatement } from '../database/query.js';

/** Ends a contract's cap at the instant endsAt, and drops any that would start later. */
export async function endPriceCaps(db, contractId, endsAt) {
  await executeStatement(
    db,
    'delete from price_caps where contract_id = $1 and starts_at >= $2',
    [contractId, endsAt],
  );
  await executeStatement(
    db,
    `update price_caps set ends_at = $2
     where contract_id = $1 and (ends_at is null or ends_at > $2)`,
    [contractId, endsAt],
  );
}

/** Lets a cap run on without an end, in place of any that would follow it. */
export async function extendPriceCap(db, { id, contractId, startsAt }) {
  await executeStatement(
    db,
    'delete from price_caps where contract_id = $1 and starts_at > $2',
    [contractId, startsAt],
  );
  await executeStatement(
    db,
    'update price_caps set ends_at = null where id = $1',
    [id],
  );
}

export function insertPriceCap(
  db,
  { contractId, priceCapCt, monthlyFeeEur, startsAt },
) {
  return executeStatement(
    db,
    `insert into price_caps (contract_id, price_cap_ct, monthly_fee_eur, starts_at)
     values ($1, $2, $3, $4)`,
    [contractId, priceCapCt, monthlyFeeEur, startsAt],
  );
}
