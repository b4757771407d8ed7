import { sumEur, toBerlinDate } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';
import { describeReferral } from '../referrals/customerReferrals.js';
import { listReferrals } from '../referrals/queries.js';
import { deleteCartItems } from '../store/queries.js';
import {
  getBalanceEur,
  listOpenVouchers,
  listWalletEntries,
} from '../wallet/queries.js';

export async function exportRewardData(db, customerId) {
  const selectRows = sql => queryRows(db, sql, [customerId]);
  return {
    referrals: await selectRows(
      'select status, reward, created_at from referrals where referrer_id = $1 order by sequence_number',
    ),
    walletEntries: await listWalletEntries(db, { customerId }),
    vouchers: await selectRows(
      `select code, amount_eur, status, created_at, expires_at from vouchers
       where customer_id = $1 order by created_at`,
    ),
    cartItems: await selectRows(
      'select sku, quantity from cart_items where customer_id = $1 order by sku',
    ),
    storeOrders: await selectRows(
      `select number, lines, delivery_address, voucher_eur, total_eur, created_at from store_orders
       where customer_id = $1 order by sequence_number`,
    ),
    solarLeads: await selectRows(
      `select name as partner, phone_preferred, phone, created_at
       from solar_leads join solar_partners on solar_partners.id = partner_id
       where customer_id = $1 order by created_at`,
    ),
  };
}

/** What deleting the account would forfeit: the wallet with its open vouchers, and rewards not yet chosen. */
export async function getUnspentRewards(db, customerId, now) {
  const today = toBerlinDate(now);
  const balanceEur = await getBalanceEur(db, customerId);
  const vouchers = await listOpenVouchers(db, customerId);
  const referrals = await listReferrals(db, { customerId });
  const unrewardedReferrals = referrals
    .map(referral => describeReferral(referral, today))
    .filter(({ status, reward }) => status === 'successful' && !reward);
  return {
    walletEur: sumEur([
      balanceEur,
      ...vouchers.map(voucher => voucher.amountEur),
    ]),
    unchosenRewardCount: unrewardedReferrals.length,
  };
}

/**
 * Deletes the cart and solar leads, and stops measuring the customer for their
 * referrer. Orders and the ledger are accounting records (HGB §257).
 */
export async function deleteRewardData(db, customerId) {
  await deleteCartItems(db, customerId);
  await executeStatement(db, 'delete from solar_leads where customer_id = $1', [
    customerId,
  ]);
  await executeStatement(
    db,
    `update referrals set next_measurement_on = null
     where contract_id in (select id from contracts where customer_id = $1)`,
    [customerId],
  );
}
