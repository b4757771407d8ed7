import { getDayStart } from '../time/berlinTime.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { getCalendarPeriod, intersectPeriods } from '../time/calendar.js';
import { createInvoiceLine } from './invoiceLines.js';

function isCapInPeriod({ startsAt, endsAt }, { start, end }) {
  const startMs = Math.max(startsAt, getDayStart(start));
  const endMs = Math.min(endsAt ?? Infinity, getDayStart(end));
  return startMs < endMs;
}

/**
 * The fee for the month of date, if a cap applied during its supplied days:
 * no InvoiceLine or one. A month with several caps costs the highest fee.
 */
export function listPriceCapLines({ contract, priceCaps }, date) {
  const month = getCalendarPeriod('month', date);
  const suppliedDays = intersectPeriods(month, getSupplyPeriod(contract));
  return priceCaps
    .filter(priceCap => suppliedDays && isCapInPeriod(priceCap, suppliedDays))
    .sort((first, second) => second.monthlyFeeEur - first.monthlyFeeEur)
    .slice(0, 1)
    .map(({ priceCapCt, monthlyFeeEur }) =>
      createInvoiceLine({
        type: 'price_cap',
        month: month.start,
        priceCapCt,
        amountEur: monthlyFeeEur,
      }),
    );
}
