import { createPage, PAGE_QUERY_LIMIT } from '../http/paging.js';
import {
  getBalanceEur,
  listOpenVouchers,
  listWalletEntries,
} from './queries.js';

/** The balance, the open vouchers and one page of the ledger. */
export async function getWallet({ pool }, { customerId, cursor }) {
  const [balanceEur, vouchers, entries] = await Promise.all([
    getBalanceEur(pool, customerId),
    listOpenVouchers(pool, customerId),
    listWalletEntries(pool, { customerId, cursor, maxCount: PAGE_QUERY_LIMIT }),
  ]);
  return {
    balanceEur,
    vouchers,
    ...createPage(entries, entry => entry.entryNumber),
  };
}
