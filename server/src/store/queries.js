import { executeStatement, queryRow, queryRows } from '../database/query.js';

const ARTWORK_PATH_SQL = "'/store/artwork/' || artwork_hash as artwork_path";

const SELECT_ORDERS_SQL = `
  select store_orders.*, (select number from invoices where id = invoice_id) as invoice_number
  from store_orders
  where customer_id = $1`;

export function listProducts(db) {
  return queryRows(
    db,
    `select sku, category, name, summary, price_eur, ${ARTWORK_PATH_SQL}
     from products order by sort_index`,
  );
}

export function findProduct(db, sku) {
  return queryRow(
    db,
    `select sku, category, name, summary, description, features, price_eur, delivery_day_count,
       ${ARTWORK_PATH_SQL}
     from products where sku = $1`,
    [sku],
  );
}

export function findArtwork(db, hash) {
  return queryRow(
    db,
    'select artwork as content, artwork_type as type from products where artwork_hash = $1 limit 1',
    [hash],
  );
}

/** The customer's cart at today's prices. */
export function listCartItems(db, customerId) {
  return queryRows(
    db,
    `select sku, name, summary, quantity, price_eur as unit_price_eur, delivery_day_count,
       ${ARTWORK_PATH_SQL}
     from cart_items join products using (sku)
     where customer_id = $1
     order by sort_index`,
    [customerId],
  );
}

/** Sets, not adds, so that a repeated request changes nothing. Ignores a withdrawn product. */
export function setCartQuantity(db, { customerId, sku, quantity }) {
  if (quantity === 0) {
    return executeStatement(
      db,
      'delete from cart_items where customer_id = $1 and sku = $2',
      [customerId, sku],
    );
  }
  return executeStatement(
    db,
    `insert into cart_items (customer_id, sku, quantity)
     select $1, sku, $3 from products where sku = $2 for key share
     on conflict (customer_id, sku) do update set quantity = $3`,
    [customerId, sku, quantity],
  );
}

export function deleteCartItems(db, customerId) {
  return executeStatement(db, 'delete from cart_items where customer_id = $1', [
    customerId,
  ]);
}

/** A customer's orders, newest first. */
export function listOrders(db, { customerId, cursor, maxCount }) {
  return queryRows(
    db,
    `${SELECT_ORDERS_SQL} and ($2::bigint is null or sequence_number < $2)
     order by sequence_number desc
     limit $3`,
    [customerId, cursor, maxCount],
  );
}

export function findOrder(db, { customerId, orderId }) {
  return queryRow(db, `${SELECT_ORDERS_SQL} and id = $2`, [
    customerId,
    orderId,
  ]);
}

export function findOrderByIdempotencyKey(db, { customerId, idempotencyKey }) {
  return queryRow(db, `${SELECT_ORDERS_SQL} and idempotency_key = $2`, [
    customerId,
    idempotencyKey,
  ]);
}

export function insertOrder(
  db,
  { customerId, idempotencyKey, deliveryAddress },
  cart,
  now,
) {
  const lines = cart.lines.map(({ artworkPath, summary, ...line }) => line);
  return queryRow(
    db,
    `insert into store_orders (
       customer_id, idempotency_key, delivery_address, lines, subtotal_eur, voucher_id, voucher_eur,
       created_at
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     returning *`,
    [
      customerId,
      idempotencyKey,
      deliveryAddress,
      JSON.stringify(lines),
      cart.subtotalEur,
      cart.voucher?.id,
      cart.voucherEur,
      now,
    ],
  );
}

export function setOrderInvoice(db, orderId, invoiceId) {
  return executeStatement(
    db,
    'update store_orders set invoice_id = $2 where id = $1',
    [orderId, invoiceId],
  );
}
