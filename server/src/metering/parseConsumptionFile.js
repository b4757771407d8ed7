import { INTERVAL_MS, MINUTE_MS, toWh } from '@arnika/domain';
import { ImportError, removeDuplicates } from '../imports/importFile.js';
import { parseCsvTable, requireColumns } from '../imports/parseCsvTable.js';
import { parseNumberColumn } from '../imports/parseNumberColumn.js';
import { parseStartColumn } from '../imports/parseTimeColumn.js';
import { MAX_INTERVAL_WH } from './batches.js';

// The alternatives are the headers of the customer's own export.
const COLUMNS = { start: /^(start|beginn)$/, kwh: /^(usage|verbrauch)?kwh$/ };

const KWH_LIMITS = {
  minimum: 0,
  maximum: MAX_INTERVAL_WH / 1000,
  decimalCount: 3,
  isOptional: true,
};

// This many rows with none 15 minutes after another are of a coarser resolution.
const MIN_COARSE_ROW_COUNT = 23;

function joinConsecutiveIntervals(intervals) {
  const series = [];
  let nextStartMs = null;
  for (const { startMs, kwh } of intervals.toSorted(
    (first, second) => first.startMs - second.startMs,
  )) {
    if (startMs !== nextStartMs) {
      series.push({ start: new Date(startMs), valuesWh: [] });
    }
    series.at(-1).valuesWh.push(toWh(kwh));
    nextStartMs = startMs + INTERVAL_MS;
  }
  return series;
}

// Read as quarter hours, hourly totals would leave gaps that a settlement fills
// with estimates, so that the energy is billed twice.
function requireQuarterHourResolution(series, line) {
  if (
    series.length >= MIN_COARSE_ROW_COUNT &&
    series.every(({ valuesWh }) => valuesWh.length === 1)
  ) {
    const minuteCount = (series[1].start - series[0].start) / MINUTE_MS;
    throw new ImportError(
      line,
      `the rows are ${minuteCount} minutes apart, but each must be a quarter hour`,
    );
  }
}

/**
 * The runs of consecutive quarter hours in CSV text, as `{ start, valuesWh }`.
 * A row without kwh is a missing interval.
 */
export function parseConsumptionFile(text) {
  const table = parseCsvTable(text, COLUMNS);
  requireColumns(table, ['start', 'kwh']);
  const startsMs = parseStartColumn(table.rows, 'start');
  const valuesKwh = parseNumberColumn(table.rows, 'kwh', KWH_LIMITS);
  const intervals = table.rows
    .map(({ line }, index) => ({
      line,
      startMs: startsMs[index],
      kwh: valuesKwh[index],
    }))
    .filter(({ kwh }) => kwh !== null);
  if (intervals.length === 0) {
    throw new ImportError(table.headerLine, 'no interval follows the header');
  }
  const series = joinConsecutiveIntervals(
    removeDuplicates(intervals, {
      keyName: 'start',
      getKey: interval => interval.startMs,
    }),
  );
  requireQuarterHourResolution(series, intervals[0].line);
  return series;
}
