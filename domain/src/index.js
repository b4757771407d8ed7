// A validator returns null or a violation: { code, field, values? }. The text
// for each code is in domain/locales, for the forms and the server alike.

export * from './chat/index.js';
export * from './contracts/index.js';
export * from './deposit/index.js';
export * from './devices/index.js';
export * from './invoices/index.js';
export * from './money/money.js';
export * from './payments/index.js';
export * from './prices/index.js';
export * from './readings/index.js';
export * from './rewards/index.js';
export * from './text/email.js';
export * from './text/format.js';
export * from './text/parseDecimalInput.js';
export * from './time/berlinTime.js';
export * from './time/billingYear.js';
export * from './time/calendar.js';
export * from './usage/index.js';
