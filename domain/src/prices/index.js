export * from './customerPrices.js';
