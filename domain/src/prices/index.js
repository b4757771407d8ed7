export * from './berlinHours.js';
export * from './cheapestHours.js';
export * from './consumptionDays.js';
export * from './customerPrices.js';
export * from './liveWatts.js';
export * from './priceAlerts.js';
export * from './priceCaps.js';
