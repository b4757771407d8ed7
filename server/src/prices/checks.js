import {
  addDays,
  countHours,
  toBerlinDate,
  toBerlinInstant,
} from '@arnika/domain';
import { queryRow } from '../database/query.js';
import { getHourlyPricesByDate } from './queries.js';

// The auction's results appear around 13:00.
const PUBLICATION_DEADLINE = '14:00';

async function checkPublishedPrices(db, now) {
  const dynamicContract = await queryRow(
    db,
    "select id from contracts where tariff = 'dynamic' and status <> 'ended' limit 1",
  );
  if (!dynamicContract) {
    return [];
  }
  const today = toBerlinDate(now);
  const isTomorrowDue = now >= toBerlinInstant(today, PUBLICATION_DEADLINE);
  const dates = isTomorrowDue ? [today, addDays(today, 1)] : [today];
  const pricesByDate = await getHourlyPricesByDate(db, dates);
  return dates
    .filter(date => pricesByDate.get(date).length < countHours(date))
    .map(
      date =>
        `Prices missing for ${date === today ? 'today' : 'tomorrow'}: ${date} has ${pricesByDate.get(date).length} of ${countHours(date)} hours`,
    );
}

async function checkUnpricedConsumption(db, now) {
  const { dayCount, firstDate, lastDate } = await queryRow(
    db,
    `select count(distinct date) as day_count, min(date) as first_date, max(date) as last_date
     from consumption_days
     join contracts on contracts.id = contract_id
     where cost_micro_ct is null and date between coalesce(settled_until, start_date) and $1`,
    [toBerlinDate(now)],
  );
  return dayCount === 0
    ? []
    : [
        `Prices missing for delivered consumption from ${firstDate} to ${lastDate} (days: ${dayCount})`,
      ];
}

export default async function checkPrices({ pool, clock }) {
  return [
    ...(await checkPublishedPrices(pool, clock.now())),
    ...(await checkUnpricedConsumption(pool, clock.now())),
  ];
}
