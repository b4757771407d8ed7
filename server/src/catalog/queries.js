import { executeStatement } from '../database/query.js';

// Each function resolves to the number of rows that it changed.

// One statement a product, because of the size of its artwork.
export async function upsertProducts(db, products) {
  let changedCount = 0;
  for (const { artwork, ...product } of products) {
    changedCount += await executeStatement(
      db,
      `insert into products as stored (
         sku, sort_index, category, name, summary, description, features, price_eur,
         delivery_day_count, artwork_hash, artwork_type, artwork
       )
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       on conflict (sku) do update set
         sort_index = $2, category = $3, name = $4, summary = $5, description = $6, features = $7,
         price_eur = $8, delivery_day_count = $9, artwork_hash = $10, artwork_type = $11, artwork = $12
       where stored is distinct from excluded`,
      [
        product.sku,
        product.sortIndex,
        product.category,
        product.name,
        product.summary,
        product.description,
        product.features,
        product.priceEur,
        product.deliveryDayCount,
        artwork.hash,
        artwork.type,
        artwork.content,
      ],
    );
  }
  return changedCount;
}

export function deleteOtherProducts(db, products) {
  return executeStatement(db, 'delete from products where sku <> all($1)', [
    products.map(product => product.sku),
  ]);
}

export function upsertPerks(db, perks) {
  return executeStatement(
    db,
    `insert into perks as stored (id, sort_index, partner, category, code, valid_until, title, description)
     select * from json_to_recordset($1) as perk (
       id text, "sortIndex" integer, partner text, category text, code text, "validUntil" date,
       title jsonb, description jsonb
     )
     on conflict (id) do update set
       sort_index = excluded.sort_index, partner = excluded.partner, category = excluded.category,
       code = excluded.code, valid_until = excluded.valid_until, title = excluded.title,
       description = excluded.description
     where stored is distinct from excluded`,
    [JSON.stringify(perks)],
  );
}

export function deleteOtherPerks(db, perks) {
  return executeStatement(db, 'delete from perks where id <> all($1)', [
    perks.map(perk => perk.id),
  ]);
}

export function upsertSolarPartners(db, partners) {
  return executeStatement(
    db,
    `insert into solar_partners as stored (id, sort_index, name, email, regions, description)
     select * from json_to_recordset($1) as partner (
       id text, "sortIndex" integer, name text, email text, regions text[], description jsonb
     )
     on conflict (id) do update set
       sort_index = excluded.sort_index, name = excluded.name, email = excluded.email,
       regions = excluded.regions, description = excluded.description, is_listed = true
     where stored is distinct from excluded`,
    [JSON.stringify(partners)],
  );
}

export function unlistOtherSolarPartners(db, partners) {
  return executeStatement(
    db,
    'update solar_partners set is_listed = false where is_listed and id <> all($1)',
    [partners.map(partner => partner.id)],
  );
}
