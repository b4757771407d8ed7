import { INTERVAL_MS, toWh } from '@arnika/domain';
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
  return joinConsecutiveIntervals(
    removeDuplicates(intervals, {
      keyName: 'start',
      getKey: interval => interval.startMs,
    }),
  );
}
