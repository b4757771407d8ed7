import { toWh } from '@arnika/domain';

/**
 * Gives each of readings, newest first, the `usedKwh` since the previous one.
 * It is null for the oldest listed reading of each meter.
 */
export function addUsedKwh(readings) {
  return readings.map((reading, index) => {
    const previousReading = readings[index + 1];
    const usedKwh =
      previousReading?.meterIndex === reading.meterIndex
        ? (toWh(reading.valueKwh) - toWh(previousReading.valueKwh)) / 1000
        : null;
    return { ...reading, usedKwh };
  });
}
