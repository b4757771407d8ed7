import { queryRows } from '../database/query.js';

/** The perks that are valid today, in the operator's order. */
export function listValidPerks(db, language, today) {
  return queryRows(
    db,
    `select id, partner, category, code, valid_until,
       title ->> $1::text as title, description ->> $1::text as description
     from perks
     where valid_until >= $2
     order by sort_index`,
    [language, today],
  );
}
