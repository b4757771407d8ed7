import { splitIntoConsumptionDays } from '@arnika/domain';
import { listDaysByKey } from '../consumption/queries.js';
import { savePricedDays } from '../consumption/savePricedDays.js';
import { runTransaction } from '../database/query.js';
import { lockPricesForShare } from '../prices/queries.js';
import { lockAssignedContracts } from './queries.js';
import { requireKnownMeters } from './requireKnownMeters.js';
import { saveRegisters } from './saveRegisters.js';

function getDayKey({ contractId, date }) {
  return `${contractId} ${date}`;
}

function groupByMeterNumber(contracts) {
  const contractsByMeter = new Map(
    contracts.map(({ meterNumber }) => [meterNumber, []]),
  );
  contracts.forEach(contract =>
    contractsByMeter.get(contract.meterNumber).push(contract),
  );
  return contractsByMeter;
}

/** Splits items into one delivery per day. A day outside every supply period has no contractId. */
function listDeliveries(items, contracts) {
  const contractsByMeter = groupByMeterNumber(contracts);
  return items.flatMap(item =>
    splitIntoConsumptionDays(item).map(({ date, valuesWh }, dayIndex) => {
      const contract = contractsByMeter
        .get(item.meterNumber)
        .find(
          ({ periodStart, periodEnd }) =>
            periodStart <= date && date < periodEnd,
        );
      const hasRegister =
        dayIndex === 0 && typeof item.registerKwh === 'number';
      return {
        contractId: contract?.id,
        date,
        valuesWh,
        isSettled: date < (contract?.settledUntil ?? date),
        register: hasRegister
          ? { start: item.start, registerKwh: item.registerKwh }
          : null,
      };
    }),
  );
}

/** Maps the key of each delivery's day to the day as it is stored, or to an empty one. */
async function loadDaysByKey(db, deliveries) {
  const storedDays = await listDaysByKey(db, deliveries);
  const daysByKey = new Map(storedDays.map(day => [getDayKey(day), day]));
  for (const delivery of deliveries) {
    if (!daysByKey.has(getDayKey(delivery))) {
      const { contractId, date, valuesWh } = delivery;
      daysByKey.set(getDayKey(delivery), {
        contractId,
        date,
        valuesWh: valuesWh.map(() => null),
      });
    }
  }
  return daysByKey;
}

/** Writes a delivery's values into day, and adds each value to one of counts. */
function applyDelivery(day, { valuesWh, isSettled }, counts) {
  valuesWh.forEach((valueWh, index) => {
    if (valueWh === null) {
      return;
    }
    const storedWh = day.valuesWh[index];
    if (valueWh === storedWh) {
      counts.unchangedCount += 1;
    } else if (isSettled) {
      counts.settledCount += 1;
    } else {
      counts[storedWh === null ? 'newCount' : 'correctedCount'] += 1;
      day.valuesWh[index] = valueWh;
      day.isChanged = true;
    }
  });
}

/**
 * Stores and prices items, which are `{ meterNumber, start, valuesWh,
 * registerKwh? }`, in one transaction. A later value replaces an earlier one.
 * Values that would change a settled day or lie outside the meter's supply
 * periods are left out, and counted in the result.
 */
export function saveIntervals({ pool, clock }, items) {
  return runTransaction(pool, async db => {
    await lockPricesForShare(db);
    const contracts = await lockAssignedContracts(
      db,
      items.map(item => item.meterNumber),
    );
    requireKnownMeters(items, contracts);

    const allDeliveries = listDeliveries(items, contracts);
    const deliveries = allDeliveries.filter(({ contractId }) => contractId);
    const counts = {
      newCount: 0,
      correctedCount: 0,
      unchangedCount: 0,
      settledCount: 0,
      outsideSupplyCount: allDeliveries
        .filter(({ contractId }) => !contractId)
        .flatMap(({ valuesWh }) => valuesWh.filter(valueWh => valueWh !== null))
        .length,
    };
    const daysByKey = await loadDaysByKey(db, deliveries);
    const registers = [];
    for (const delivery of deliveries) {
      const day = daysByKey.get(getDayKey(delivery));
      applyDelivery(day, delivery, counts);
      if (delivery.register && !delivery.isSettled) {
        registers.push({ ...delivery.register, day });
      }
    }

    await savePricedDays(
      db,
      contracts,
      [...daysByKey.values()].filter(day => day.isChanged),
    );
    const conflictingRegisterCount = await saveRegisters(
      db,
      registers,
      clock.now(),
    );
    return { ...counts, conflictingRegisterCount };
  });
}
