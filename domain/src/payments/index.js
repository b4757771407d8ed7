export * from './bankingDays.js';
export * from './failureCauses.js';
export * from './paymentMethod.js';
