import {
  getDayStartRegister,
  getMeterIndex,
  toBerlinDate,
  validateReading,
} from '@arnika/domain';
import { listRecentReadings, saveSmartReadings } from './queries.js';

/** One reading per contract and date, oldest first. An exact one wins, then a later one. */
function listCandidateReadings(registers) {
  const readingsByDay = new Map();
  for (const { day, ...register } of registers) {
    const { valueKwh, isExact } = getDayStartRegister(day, register);
    if (isExact || !readingsByDay.has(day)) {
      readingsByDay.set(day, {
        contractId: day.contractId,
        readAt: day.date,
        valueKwh,
        isExact,
      });
    }
  }
  return [...readingsByDay.values()].sort(
    (first, second) => Date.parse(first.readAt) - Date.parse(second.readAt),
  );
}

async function loadReadingsByContractId(db, candidates) {
  const readingsByContractId = new Map(
    candidates.map(({ contractId }) => [contractId, []]),
  );
  const readings = await listRecentReadings(
    db,
    [...readingsByContractId.keys()],
    candidates[0].readAt,
  );
  readings.forEach(reading =>
    readingsByContractId.get(reading.contractId).push(reading),
  );
  return readingsByContractId;
}

function isRedundant(candidate, storedReading) {
  if (!storedReading) {
    return false;
  }
  const isRepeated =
    storedReading.origin === 'smart_meter' &&
    storedReading.valueKwh === candidate.valueKwh;
  return (
    isRepeated ||
    !candidate.isExact ||
    storedReading.origin === 'meter_exchange'
  );
}

/**
 * Stores registers, which are `{ day, start, registerKwh }`, as smart readings.
 * Returns how many were left out because their date is in the future or they
 * contradict another date's reading.
 */
export async function saveRegisters(db, registers, now) {
  if (registers.length === 0) {
    return 0;
  }
  const candidates = listCandidateReadings(registers);
  const readingsByContractId = await loadReadingsByContractId(db, candidates);
  const today = toBerlinDate(now);
  const acceptedReadings = [];
  let conflictCount = 0;
  for (const candidate of candidates) {
    const { contractId, readAt } = candidate;
    const readings = readingsByContractId.get(contractId);
    const storedReading = readings.findLast(
      reading => reading.readAt === readAt,
    );
    if (isRedundant(candidate, storedReading)) {
      continue;
    }
    const earlierReadings = readings
      .filter(reading => reading.readAt < readAt)
      .slice(-1);
    const laterReadings = readings.filter(reading => reading.readAt > readAt);
    const violation = validateReading(
      { ...candidate, confirmed: true },
      { readings: [...earlierReadings, ...laterReadings], today },
    );
    if (violation) {
      conflictCount += 1;
      continue;
    }
    const reading = {
      ...candidate,
      meterIndex: getMeterIndex(readings, readAt),
      replacedId: storedReading?.id,
    };
    readingsByContractId.set(contractId, [reading, ...laterReadings]);
    acceptedReadings.push(reading);
  }
  await saveSmartReadings(db, acceptedReadings, now);
  return conflictCount;
}
