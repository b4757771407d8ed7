import { getDepositEur, getNextDebitDate } from '../deposit/depositHistory.js';
import { calculateBaseFeeEur } from '../money/money.js';
import { hasOpeningReading } from '../readings/readingRequest.js';
import { hasUnsettledSupply } from '../readings/readingRules.js';
import { getBillingYear, getSupplyPeriod } from '../time/billingYear.js';
import { addDays, countDays } from '../time/calendar.js';
import { getRegisterWh } from '../usage/register.js';
import { calculateContainedCharges } from './containedCharges.js';
import { createInvoiceLine, sumInvoiceLines } from './invoiceLines.js';
import { listMeterSections } from './meterSections.js';
import { listPriceCapLines } from './priceCapFee.js';
import { priceSettlementEnergy } from './settlementCost.js';
import { measureSettlementEnergy, sumEnergyWh } from './settlementEnergy.js';

const METER_DATA_WAIT_DAY_COUNT = 14;

/** The contract's first unsettled billing year if it is over, or null. */
export function getDueSettlementPeriod(contract, today) {
  const { settledUntil, startDate } = contract;
  const period = getBillingYear(contract, settledUntil ?? startDate);
  return hasUnsettledSupply(contract) && period.end <= today ? period : null;
}

/** The day from which the meter data that a period lacks is estimated. */
export function getEstimateDate(period) {
  return addDays(period.end, METER_DATA_WAIT_DAY_COUNT);
}

// UStG §14 (5): deposits are deducted with the VAT that their invoices showed.
function listDeductionLines(depositLines) {
  const amountsEur = new Set(depositLines.map(line => line.amountEur));
  return [...amountsEur].map(unitPriceEur => {
    const lines = depositLines.filter(line => line.amountEur === unitPriceEur);
    const { netEur, vatEur, amountEur } = sumInvoiceLines(lines);
    return {
      type: 'deducted_deposits',
      quantity: lines.length,
      unitPriceEur,
      netEur: -netEur,
      vatEur: -vatEur,
      amountEur: -amountEur,
    };
  });
}

function listSettlementLines(input, kind, cost) {
  const { model, period, priceCaps, depositLines } = input;
  const { contract } = model;
  return [
    createInvoiceLine({
      type: 'energy',
      tariff: contract.tariff,
      energyKwh: cost.energyKwh,
      priceCt:
        contract.tariff === 'fixed'
          ? contract.workPriceCt
          : cost.averagePriceCt,
      amountEur: cost.costEur,
    }),
    createInvoiceLine({
      type: 'base_fee',
      dayCount: countDays(period.start, period.end),
      monthlyFeeEur: contract.baseFeeEur,
      amountEur: calculateBaseFeeEur(contract.baseFeeEur, period),
    }),
    ...(kind === 'final'
      ? listPriceCapLines({ contract, priceCaps }, contract.endDate)
      : []),
    ...listDeductionLines(depositLines),
  ];
}

// Only energy that no smart meter measured can be corrected by a later reading.
function getClosingRegisterWh({ model, period, consumptionDays }, energy) {
  const hasIntervals =
    period.end > model.readingPeriod.end && consumptionDays.length > 0;
  if (model.readings.length === 0 || hasIntervals) {
    return null;
  }
  const openingWh =
    model.contract.settledRegisterWh ?? getRegisterWh(model, period.start);
  return openingWh + sumEnergyWh(energy.days);
}

function getNextDeposit({ model, deposits }) {
  const date = getNextDebitDate(model.contract, model.today);
  return date && { date, amountEur: getDepositEur(deposits, date) };
}

function describeSettlement(input, energy, cost) {
  const { marketLocationId, tariff, startDate, endDate } = input.model.contract;
  const { workPriceCt, baseFeeEur, dynamicComponentCt } = input.model.contract;
  const meterSections = listMeterSections(
    input,
    input.period,
    energy.intervalDays,
  );
  return {
    marketLocationId,
    tariff,
    startDate,
    endDate,
    workPriceCt,
    baseFeeEur,
    dynamicComponentCt,
    nextDeposit: getNextDeposit(input),
    energyKwh: cost.energyKwh,
    months: cost.months,
    capSavingsEur: cost.capSavingsEur,
    meterSections,
    correctionKwh: energy.correctionWh / 1000,
    missingIntervalCount: energy.missingIntervalCount,
    filledKwh: energy.filledWh / 1000,
    isEstimated:
      !energy.isComplete || meterSections[0].opening?.method === 'estimated',
    previousUsage: input.previousUsage,
  };
}

// contract.meterType is the current meter's, which may have replaced a standard one.
function wasFirstMeterRead({ model: { contract, readings }, consumptionDays }) {
  const exchange = readings.find(({ origin }) => origin === 'meter_exchange');
  return exchange
    ? consumptionDays.every(({ date }) => date >= exchange.readAt)
    : contract.meterType === 'standard';
}

function postponeSettlement(cause, causeDate) {
  return { postponement: { cause, causeDate } };
}

/**
 * Settles a period. Returns `{ draft, closingRegisterWh }`, where the
 * InvoiceDraft has the facts that EnWG §40 asks for under `settlement`, or
 * `{ postponement: { cause, causeDate } }`.
 * @param {object} input
 * @param {import('../usage/usageModel.js').UsageModel} input.model
 * @param {object} input.period From getDueSettlementPeriod.
 * @param {object[]} input.consumptionDays The period's delivered days.
 * @param {object[]} input.hourlyPrices The period's, for a dynamic contract.
 * @param {object[]} input.priceCaps
 * @param {object[]} input.deposits The deposit history.
 * @param {object[]} input.depositLines Of the period's deposit invoices.
 * @param {object[]} input.meters `{ start, meterNumber }`, oldest first.
 * @param {object} input.rates The supplier's `{ levies, gridAreas }`.
 * @param {{ energyKwh: number, dayCount: number }|null} input.previousUsage
 *   What the previous settlement billed.
 */
export function calculateSettlement(input) {
  const { model, period, consumptionDays, rates } = input;
  const { contract, readings, today } = model;
  const needsOpeningReading =
    contract.settledUntil === null && wasFirstMeterRead(input);
  if (needsOpeningReading && !hasOpeningReading(contract, readings)) {
    return postponeSettlement('opening_reading_missing', contract.startDate);
  }
  const energy = measureSettlementEnergy(model, period, consumptionDays);
  const cost = priceSettlementEnergy(
    { ...input, contract },
    period,
    energy.days,
  );
  if (cost.unpricedDate) {
    return postponeSettlement('price_missing', cost.unpricedDate);
  }
  const containedCharges = calculateContainedCharges(rates, {
    contract,
    period,
    energyKwh: cost.energyKwh,
  });
  if (!containedCharges) {
    return postponeSettlement('rates_missing', period.start);
  }
  if (!energy.isComplete && today < getEstimateDate(period)) {
    return postponeSettlement('awaiting_meter_data', getEstimateDate(period));
  }

  const kind =
    period.end === getSupplyPeriod(contract).end ? 'final' : 'annual';
  return {
    closingRegisterWh: getClosingRegisterWh(input, energy),
    draft: {
      kind,
      period,
      lines: listSettlementLines(input, kind, cost),
      settlement: {
        ...describeSettlement(input, energy, cost),
        ...containedCharges,
      },
    },
  };
}
