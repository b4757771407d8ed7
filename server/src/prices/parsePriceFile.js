import {
  calculateHourlyWholesalePrice,
  getHourStart,
  HOUR_MS,
  INTERVALS_PER_HOUR,
} from '@arnika/domain';
import { ImportError, removeDuplicates } from '../imports/importFile.js';
import { parseEntsoeXml } from './parseEntsoeXml.js';
import { parsePriceCsv } from './parsePriceCsv.js';

// A price point is `{ line, startMs, wholesaleEurMwh, co2gPerKwh }`, for an
// hour or a quarter hour.

function groupByHour(points) {
  const pointsByHour = new Map();
  for (const point of points) {
    const hourMs = getHourStart(point.startMs).getTime();
    pointsByHour.set(hourMs, [...(pointsByHour.get(hourMs) ?? []), point]);
  }
  return pointsByHour;
}

function requireCompleteHour(pointsByHour, hourMs) {
  const points = pointsByHour.get(hourMs);
  // One point that follows quarter hours is a truncated hour, not an hourly price.
  const followsQuarterHours = pointsByHour.get(hourMs - HOUR_MS)?.length > 1;
  const isHourlyPrice =
    points.length === 1 && points[0].startMs === hourMs && !followsQuarterHours;
  if (!isHourlyPrice && points.length < INTERVALS_PER_HOUR) {
    throw new ImportError(
      points[0].line,
      `the hour from ${new Date(hourMs).toISOString()} has ${points.length} of ${INTERVALS_PER_HOUR} quarter hours`,
    );
  }
}

function calculateMeanCo2(points) {
  const values = points
    .map(point => point.co2gPerKwh)
    .filter(value => value !== null);
  return values.length === 0
    ? null
    : Math.round(values.reduce((sum, value) => sum + value) / values.length);
}

/** The `{ start, wholesaleEurMwh, co2gPerKwh }` of each hour in a price file, in order. */
export function parsePriceFile(text) {
  const isXml = text.trimStart().startsWith('<');
  const points = removeDuplicates(
    isXml ? parseEntsoeXml(text) : parsePriceCsv(text),
    {
      keyName: 'start',
      getKey: point => point.startMs,
    },
  );
  if (points.length === 0) {
    throw new ImportError(1, 'the file holds no day-ahead prices');
  }
  const pointsByHour = groupByHour(
    points.toSorted((first, second) => first.startMs - second.startMs),
  );
  return [...pointsByHour].map(([hourMs, hourPoints]) => {
    requireCompleteHour(pointsByHour, hourMs);
    return {
      start: new Date(hourMs),
      wholesaleEurMwh: calculateHourlyWholesalePrice(
        hourPoints.map(point => point.wholesaleEurMwh),
      ),
      co2gPerKwh: calculateMeanCo2(hourPoints),
    };
  });
}
