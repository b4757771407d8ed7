import { normalizeSupplierName } from '@arnika/domain';
import { executeStatement, queryRow, queryRows } from '../database/query.js';

/**
 * Adds or updates suppliers, given as `{ name, email }`, and returns how many
 * it changed. Of two spellings of one name, the later one counts.
 */
export function saveOtherSuppliers(db, suppliers) {
  const suppliersByKey = Object.fromEntries(
    suppliers.map(supplier => [normalizeSupplierName(supplier.name), supplier]),
  );
  return executeStatement(
    db,
    `insert into other_suppliers as stored (name_key, name, email)
     select key, value ->> 'name', value ->> 'email' from json_each($1)
     on conflict (name_key) do update set name = excluded.name, email = excluded.email
     where stored is distinct from excluded`,
    [JSON.stringify(suppliersByKey)],
  );
}

export function findOtherSupplier(db, name) {
  return queryRow(db, 'select * from other_suppliers where name_key = $1', [
    normalizeSupplierName(name),
  ]);
}

export function listOtherSuppliers(db) {
  return queryRows(db, 'select name from other_suppliers order by name_key');
}
