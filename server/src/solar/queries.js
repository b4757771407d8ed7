import { queryRow, queryRows } from '../database/query.js';

/** The listed partners in the operator's order, each with the time of the customer's request. */
export function listSolarPartners(db, { customerId, language }) {
  return queryRows(
    db,
    `select solar_partners.id, name, regions, description ->> $2::text as description,
       solar_leads.created_at as requested_at
     from solar_partners
     left join solar_leads on partner_id = solar_partners.id and customer_id = $1
     where is_listed
     order by sort_index`,
    [customerId, language],
  );
}

export function findSolarPartner(db, partnerId) {
  return queryRow(
    db,
    'select * from solar_partners where id = $1 and is_listed',
    [partnerId],
  );
}

/** Returns null if the customer has asked this partner before. */
export function insertSolarLead(
  db,
  { customerId, partnerId, phonePreferred, phone },
  now,
) {
  return queryRow(
    db,
    `insert into solar_leads (customer_id, partner_id, phone_preferred, phone, created_at)
     values ($1, $2, $3, $4, $5)
     on conflict (customer_id, partner_id) do nothing
     returning *`,
    [customerId, partnerId, phonePreferred, phone, now],
  );
}

export function findSolarLead(db, { customerId, partnerId }) {
  return queryRow(
    db,
    'select * from solar_leads where customer_id = $1 and partner_id = $2',
    [customerId, partnerId],
  );
}
