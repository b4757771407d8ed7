export * from './consumptionDays.js';
export * from './customerPrices.js';
