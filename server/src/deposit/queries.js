import { executeStatement, queryRow } from '../database/query.js';

/** For a query with a `contracts` row: its deposit history, oldest first, as JSON. */
export const DEPOSITS_JSON_SQL = `(
  select json_agg(json_build_object(
    'effectiveFrom', effective_from, 'amountEur', amount_eur
  ) order by effective_from)
  from deposits
  where contract_id = contracts.id
)`;

export async function listDeposits(db, contractId) {
  const { deposits } = await queryRow(
    db,
    `select ${DEPOSITS_JSON_SQL} as deposits from contracts where id = $1`,
    [contractId],
  );
  return deposits;
}

/** Stores a deposit in place of the one with the same effectiveFrom. */
export function saveDeposit(
  db,
  { contractId, effectiveFrom, amountEur, recommendedEur },
) {
  return executeStatement(
    db,
    `insert into deposits (contract_id, effective_from, amount_eur, recommended_eur)
     values ($1, $2, $3, $4)
     on conflict (contract_id, effective_from) do update set amount_eur = $3, recommended_eur = $4`,
    [contractId, effectiveFrom, amountEur, recommendedEur],
  );
}
