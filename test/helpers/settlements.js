import {
  calculateSettlement,
  countIntervals,
  createInvoiceLine,
  getDayStart,
  getDueSettlementPeriod,
  HOUR_MS,
  listDates,
} from '@arnika/domain';
import { createModel } from './usageModels.js';

export const RATES = {
  levies: [
    {
      validFrom: '2020-01-01',
      electricityTaxCt: 2.05,
      chpLevyCt: 0.3,
      offshoreLevyCt: 0.8,
      gridUseSurchargeCt: 1.5,
    },
  ],
  gridAreas: [
    {
      postcodePrefix: '',
      validFrom: '2020-01-01',
      gridOperator: 'Landesnetz',
      concessionFeeCt: 1.6,
      gridFeeCt: 8,
      yearlyGridFeeEur: 48,
      yearlyMeteringFeeEur: { standard: 17, smart: 25 },
    },
  ],
};

/** Every hour of a period, at the wholesale price getPriceEurMwh(hourIndex). */
export function createHourlyPrices({ start, end }, getPriceEurMwh) {
  const startMs = getDayStart(start).getTime();
  const hourCount = (getDayStart(end) - startMs) / HOUR_MS;
  return Array.from({ length: hourCount }, (_, hourIndex) => ({
    start: new Date(startMs + hourIndex * HOUR_MS),
    wholesaleEurMwh: getPriceEurMwh(hourIndex),
  }));
}

/** Every day of a period, with valueWh in each quarter hour. */
export function createConsumptionDays(period, valueWh) {
  return listDates(period).map(date => ({
    date,
    valuesWh: new Array(countIntervals(date)).fill(valueWh),
  }));
}

/** calculateSettlement on `today`. Options that it doesn't take go to createModel. */
export function settleContract({
  today,
  contract,
  depositsEur = [],
  consumptionDays = [],
  hourlyPrices = [],
  priceCaps = [],
  meters = [{ start: '2020-01-01', meterNumber: 'FIRST' }],
  rates = RATES,
  ...modelOptions
}) {
  const model = createModel({
    contract: { postcode: '10115', settledRegisterWh: null, ...contract },
    now: `${today}T10:00:00Z`,
    firstIntervalDate: consumptionDays[0]?.date,
    ...modelOptions,
  });
  return calculateSettlement({
    model,
    period: getDueSettlementPeriod(model.contract, today),
    deposits: [{ effectiveFrom: '2020-01-01', amountEur: 80 }],
    depositLines: depositsEur.map(amountEur =>
      createInvoiceLine({ type: 'deposit', amountEur }),
    ),
    previousUsage: null,
    consumptionDays,
    hourlyPrices,
    priceCaps,
    meters,
    rates,
  });
}

/** A draft's or an invoice's lines as `[type, amountEur]`. */
export function listLineAmounts({ lines }) {
  return lines.map(({ type, amountEur }) => [type, amountEur]);
}
