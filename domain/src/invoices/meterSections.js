import { toWh } from '../money/money.js';
import { getMeterIndex } from '../readings/readingRules.js';
import { getRegisterWh, isRegisterEstimated } from '../usage/register.js';
import { sumEnergyWh } from './settlementEnergy.js';

/**
 * Consecutive days of one meter and one source, as EnWG §40 (2) has a
 * settlement list them.
 * @typedef {object} MeterSection
 * @property {string} start
 * @property {string} end Exclusive.
 * @property {string} meterNumber
 * @property {'readings'|'intervals'} source
 * @property {MeterValue|null} opening Null if a smart meter did not send it.
 * @property {MeterValue|null} closing
 * @property {number} energyKwh
 */

/**
 * @typedef {object} MeterValue
 * @property {number} valueKwh
 * @property {string} method A reading's origin, or 'interpolated', 'estimated'
 *   or 'previous_invoice'.
 */

// How far the cumulative register is ahead of that meter's display.
function getMeterOffsetWh(model, meterIndex) {
  const reading = model.readings.find(entry => entry.meterIndex === meterIndex);
  return getRegisterWh(model, reading.readAt) - toWh(reading.valueKwh);
}

function findReadValue({ readings }, date, meterIndex) {
  const reading = readings.find(
    entry => entry.readAt === date && entry.meterIndex === meterIndex,
  );
  return reading
    ? { valueKwh: reading.valueKwh, method: reading.origin }
    : null;
}

function createMeterValue(model, meterIndex, registerWh, method) {
  const valueWh = registerWh - getMeterOffsetWh(model, meterIndex);
  return { valueKwh: valueWh / 1000, method };
}

function getMeterValue(model, date, meterIndex) {
  const { settledUntil, settledRegisterWh } = model.contract;
  if (date === settledUntil && settledRegisterWh !== null) {
    return createMeterValue(
      model,
      meterIndex,
      settledRegisterWh,
      'previous_invoice',
    );
  }
  const method = isRegisterEstimated(model, date)
    ? 'estimated'
    : 'interpolated';
  return (
    findReadValue(model, date, meterIndex) ??
    createMeterValue(model, meterIndex, getRegisterWh(model, date), method)
  );
}

function describeReadingSection(model, { start, end }) {
  const meterIndex = getMeterIndex(model.readings, start);
  const opening = getMeterValue(model, start, meterIndex);
  const closing = getMeterValue(model, end, meterIndex);
  const energyWh = toWh(closing.valueKwh) - toWh(opening.valueKwh);
  return { source: 'readings', opening, closing, energyKwh: energyWh / 1000 };
}

function describeIntervalSection(model, { start, end }, intervalDays) {
  const meterIndex = getMeterIndex(model.readings, start);
  const days = intervalDays.filter(({ date }) => date >= start && date < end);
  return {
    source: 'intervals',
    opening: findReadValue(model, start, meterIndex),
    closing: findReadValue(model, end, meterIndex),
    energyKwh: sumEnergyWh(days) / 1000,
  };
}

function splitByMeterAndSource({ readings, readingPeriod }, period) {
  const exchangeDates = readings
    .filter(({ origin }) => origin === 'meter_exchange')
    .map(({ readAt }) => readAt);
  const innerDates = [...new Set([...exchangeDates, readingPeriod.end])]
    .filter(date => date > period.start && date < period.end)
    .sort();
  return [period.start, ...innerDates].map((start, index) => ({
    start,
    end: innerDates[index] ?? period.end,
  }));
}

/**
 * The MeterSection list of period. meters are the contract's
 * `{ start, meterNumber }`, oldest first.
 */
export function listMeterSections({ model, meters }, period, intervalDays) {
  return splitByMeterAndSource(model, period).map(section => ({
    ...section,
    meterNumber: meters.findLast(meter => meter.start <= section.start)
      .meterNumber,
    ...(section.start < model.readingPeriod.end
      ? describeReadingSection(model, section)
      : describeIntervalSection(model, section, intervalDays)),
  }));
}
