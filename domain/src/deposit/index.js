export * from './depositHistory.js';
export * from './depositLimits.js';
export * from './forecast.js';
