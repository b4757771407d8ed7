import { createHash } from 'node:crypto';
import { DAY_MS } from '@arnika/domain';

/** A number from 0 to below 1 that depends only on key. */
export function getNoise(key) {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** 1 in mid-January and 0 in mid-July. */
export function getWinterShare(date) {
  const yearFraction = (Date.parse(date) / DAY_MS - 14) / 365.25;
  return (1 + Math.cos(2 * Math.PI * yearFraction)) / 2;
}

/** A bell curve over the hours of a day that reaches 1 at peakHour. */
export function getPeakShare(hour, peakHour, widthHours) {
  return Math.exp(-(((hour - peakHour) / widthHours) ** 2));
}

export function isWeekend(date) {
  return [0, 6].includes(new Date(date).getUTCDay());
}
