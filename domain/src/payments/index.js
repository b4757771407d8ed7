export * from './paymentMethod.js';
