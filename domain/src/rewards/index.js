export * from './impact.js';
export * from './referrals.js';
export * from './solar.js';
export * from './storeOrder.js';
export * from './vouchers.js';
