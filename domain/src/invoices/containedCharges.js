import Big from 'big.js';
import { roundToCent } from '../money/money.js';
import { countDays, getCalendarPeriod, listDates } from '../time/calendar.js';

// EnWG §40 (3): the charges that a price contains, net of VAT. They are
// informative, so the period's energy counts as equal on each of its days.

function countDaysInYear(date) {
  const { start, end } = getCalendarPeriod('year', date);
  return countDays(start, end);
}

function findNewestRow(rows, date) {
  return rows
    .filter(({ validFrom }) => validFrom <= date)
    .sort((first, second) => first.validFrom.localeCompare(second.validFrom))
    .at(-1);
}

function findGridArea(gridAreas, postcode, date) {
  const rows = gridAreas.filter(
    ({ postcodePrefix, validFrom }) =>
      postcode.startsWith(postcodePrefix) && validFrom <= date,
  );
  const maxLength = Math.max(...rows.map(row => row.postcodePrefix.length));
  return findNewestRow(
    rows.filter(row => row.postcodePrefix.length === maxLength),
    date,
  );
}

/**
 * The operators and the charges `{ type, amountEur }` of a period, from the
 * supplier's dated `levies` and `gridAreas`. Null if they don't cover its first day.
 */
export function calculateContainedCharges(
  { levies, gridAreas },
  { contract, period, energyKwh },
) {
  const { postcode, meterType } = contract;
  const days = listDates(period).map(date => ({
    date,
    levy: findNewestRow(levies, date),
    grid: findGridArea(gridAreas, postcode, date),
  }));
  if (!days[0].levy || !days[0].grid) {
    return null;
  }
  const sumRates = getRate =>
    days.reduce((sum, day) => sum.plus(getRate(day)), new Big(0));
  const chargePerKwh = getRateCt =>
    sumRates(getRateCt)
      .times(energyKwh)
      .div(100 * days.length);
  const chargePerYear = getRateEur =>
    sumRates(day => new Big(getRateEur(day)).div(countDaysInYear(day.date)));

  const amountsByType = {
    electricityTax: chargePerKwh(({ levy }) => levy.electricityTaxCt),
    concessionFee: chargePerKwh(({ grid }) => grid.concessionFeeCt),
    chpLevy: chargePerKwh(({ levy }) => levy.chpLevyCt),
    offshoreLevy: chargePerKwh(({ levy }) => levy.offshoreLevyCt),
    gridUseSurcharge: chargePerKwh(({ levy }) => levy.gridUseSurchargeCt),
    gridFee: chargePerKwh(({ grid }) => grid.gridFeeCt).plus(
      chargePerYear(({ grid }) => grid.yearlyGridFeeEur),
    ),
    meteringFee: chargePerYear(
      ({ grid }) => grid.yearlyMeteringFeeEur[meterType],
    ),
  };
  const { gridOperator, gridOperatorCode, meteringOperator } = days.at(-1).grid;
  return {
    gridOperator,
    gridOperatorCode,
    meteringOperator,
    charges: Object.entries(amountsByType).map(([type, amountEur]) => ({
      type,
      amountEur: roundToCent(amountEur),
    })),
  };
}
