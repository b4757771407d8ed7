import { createUsageModel } from '@arnika/domain';

/** A standard-meter contract from 1 January 2025, at 30 ct and 10 € a month. */
export function createContract(overrides) {
  return {
    meterType: 'standard',
    tariff: 'fixed',
    yearlyKwh: 3650,
    workPriceCt: 30,
    baseFeeEur: 10,
    startDate: '2025-01-01',
    endDate: null,
    settledUntil: null,
    ...overrides,
  };
}

/** The first meter's readings, from `{ 'YYYY-MM-DD': valueKwh }`. */
export function createReadings(valuesByDate) {
  return Object.entries(valuesByDate).map(([readAt, valueKwh]) => ({
    readAt,
    valueKwh,
    meterIndex: 0,
    origin: 'customer',
  }));
}

export function createModel({
  contract,
  valuesByDate = {},
  now = '2026-06-01T10:00:00Z',
  ...options
} = {}) {
  return createUsageModel({
    contract: createContract(contract),
    readings: createReadings(valuesByDate),
    now: new Date(now),
    ...options,
  });
}
