import { roundMicroCtToEur, sumEur } from '../money/money.js';
import { priceConsumptionDay } from '../prices/consumptionDays.js';
import { toBerlinDate } from '../time/berlinTime.js';
import { splitByMonth } from '../time/calendar.js';

function groupPricesByDate(hourlyPrices) {
  const pricesByDate = {};
  for (const hourlyPrice of hourlyPrices) {
    const date = toBerlinDate(hourlyPrice.start);
    pricesByDate[date] ??= [];
    pricesByDate[date].push(hourlyPrice);
  }
  return pricesByDate;
}

function priceDays(terms, days, pricesByDate) {
  return days.map(day => ({
    date: day.date,
    ...priceConsumptionDay(terms, day, pricesByDate[day.date] ?? []),
  }));
}

function sumPricedDays(pricedDays) {
  const energyWh = pricedDays.reduce((sum, day) => sum + day.energyWh, 0);
  const costMicroCt = pricedDays.reduce((sum, day) => sum + day.costMicroCt, 0);
  return {
    energyKwh: energyWh / 1000,
    costEur: roundMicroCtToEur(costMicroCt),
    averagePriceCt:
      energyWh === 0 ? null : Math.round(costMicroCt / energyWh) / 1000,
  };
}

/**
 * What the consumption days of period cost, in total and per month, or
 * `{ unpricedDate }` if an hour of that date has no price.
 */
export function priceSettlementEnergy(
  { contract, priceCaps, hourlyPrices },
  period,
  days,
) {
  const pricesByDate = groupPricesByDate(hourlyPrices);
  const pricedDays = priceDays({ contract, priceCaps }, days, pricesByDate);
  const unpricedDay = pricedDays.find(day => day.costMicroCt === null);
  if (unpricedDay) {
    return { unpricedDate: unpricedDay.date };
  }
  const total = sumPricedDays(pricedDays);
  const uncappedTotal = sumPricedDays(
    priceDays({ contract, priceCaps: [] }, days, pricesByDate),
  );
  return {
    ...total,
    capSavingsEur: sumEur([uncappedTotal.costEur, -total.costEur]),
    months: splitByMonth(period).map(({ start, end }) => {
      const { energyKwh, averagePriceCt } = sumPricedDays(
        pricedDays.filter(({ date }) => date >= start && date < end),
      );
      return { start, energyKwh, averagePriceCt };
    }),
  };
}
