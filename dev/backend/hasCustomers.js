import { queryRow } from '../../server/src/database/query.js';

export async function hasCustomers(db) {
  return (await queryRow(db, 'select id from customers limit 1')) !== null;
}
