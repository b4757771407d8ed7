import {
  calculateEnergyCostMicroCt,
  roundMicroCtToEur,
  sumEur,
} from '../money/money.js';
import {
  addMilliseconds,
  getDayStart,
  getHourStart,
  toBerlinDate,
} from '../time/berlinTime.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { getNextMonthStart, HOUR_MS } from '../time/calendar.js';
import { calculateDynamicPriceCt, findPriceCap } from './customerPrices.js';

const MEAN_MONTH_DAY_COUNT = 366 / 12;

/** When a cap ends that is removed at now: with Berlin's current month. */
export function getPriceCapEnd(now) {
  return getDayStart(getNextMonthStart(toBerlinDate(now)));
}

/**
 * When a cap of priceCapCt starts that is ordered at now: at the next full
 * hour. A cap in force is paid for until the month ends, so a higher one waits.
 */
export function getPriceCapStart({ contract, priceCaps }, priceCapCt, now) {
  const isSupplied = toBerlinDate(now) >= contract.startDate;
  const capInForce = findPriceCap(priceCaps, now);
  return isSupplied && capInForce && priceCapCt > capInForce.priceCapCt
    ? getPriceCapEnd(now)
    : addMilliseconds(getHourStart(now), HOUR_MS);
}

/** A violation unless the contract can have a cap from the instant startsAt. */
export function validatePriceCapOrder(contract, startsAt) {
  if (contract.tariff === 'fixed') {
    return { code: 'PRICE_ALREADY_FIXED' };
  }
  const isAfterSupply =
    contract.status === 'ended' ||
    toBerlinDate(startsAt) >= getSupplyPeriod(contract).end;
  return isAfterSupply ? { code: 'PRICE_CAP_AFTER_SUPPLY' } : null;
}

/** What an offer's cap takes off the uncapped cost of hours (`{ wholesaleEurMwh, energyWh }`). */
export function calculatePriceCapSavingEur(
  { dynamicComponentCt },
  { priceCapCt },
  hours,
) {
  const savingMicroCt = hours.reduce((sum, { wholesaleEurMwh, energyWh }) => {
    const priceCt = calculateDynamicPriceCt(
      wholesaleEurMwh,
      dynamicComponentCt,
    );
    return (
      sum +
      calculateEnergyCostMicroCt(energyWh, Math.max(0, priceCt - priceCapCt))
    );
  }, 0);
  return roundMicroCtToEur(savingMicroCt);
}

/** An offer's fees for the whole number of months, at least one, nearest to dayCount days. */
export function calculatePriceCapFeesEur({ monthlyFeeEur }, dayCount) {
  const monthCount = Math.max(1, Math.round(dayCount / MEAN_MONTH_DAY_COUNT));
  return sumEur(new Array(monthCount).fill(monthlyFeeEur));
}
