import Big from 'big.js';
import { roundToCent, sumEur, toMilliCt } from '../money/money.js';
import { countHours, getDayStart } from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';

/** The cap of priceCaps (`{ startsAt, endsAt, priceCapCt }`) that applies at an instant. */
export function findPriceCap(priceCaps, instant) {
  return priceCaps.find(
    ({ startsAt, endsAt }) =>
      startsAt <= instant && (endsAt === null || instant < endsAt),
  );
}

/** The dynamic tariff's price per kWh before any cap. It may be negative. */
export function calculateDynamicPriceCt(wholesaleEurMwh, dynamicComponentCt) {
  return (
    (toMilliCt(wholesaleEurMwh / 10) + toMilliCt(dynamicComponentCt)) / 1000
  );
}

/** What a contract pays per kWh in the hour `{ start, wholesaleEurMwh }`. */
export function calculateCustomerPriceCt(
  { contract, priceCaps },
  { start, wholesaleEurMwh },
) {
  if (contract.tariff === 'fixed') {
    return contract.workPriceCt;
  }
  return Math.min(
    calculateDynamicPriceCt(wholesaleEurMwh, contract.dynamicComponentCt),
    findPriceCap(priceCaps, start)?.priceCapCt ?? Infinity,
  );
}

/** What a contract pays per kWh in each hour of date, given that day's hourlyPrices; null where unpublished. */
export function listDayPricesCt(terms, date, hourlyPrices) {
  const { tariff, workPriceCt } = terms.contract;
  const dayStartMs = getDayStart(date).getTime();
  const defaultPriceCt = tariff === 'fixed' ? workPriceCt : null;
  const pricesCt = new Array(countHours(date)).fill(defaultPriceCt);
  for (const hourlyPrice of hourlyPrices) {
    const hourIndex = (hourlyPrice.start - dayStartMs) / HOUR_MS;
    pricesCt[hourIndex] = calculateCustomerPriceCt(terms, hourlyPrice);
  }
  return pricesCt;
}

/** An hour's wholesale price: the mean of its quarter hours, rounded half up to 0.01. */
export function calculateHourlyWholesalePrice(pricesEurMwh) {
  return roundToCent(new Big(sumEur(pricesEurMwh)).div(pricesEurMwh.length));
}
