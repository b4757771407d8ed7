import { ImportError } from '../imports/importFile.js';
import {
  CellError,
  parseCsvTable,
  requireColumns,
} from '../imports/parseCsvTable.js';
import { parseNumberColumn } from '../imports/parseNumberColumn.js';
import { parseStartColumn } from '../imports/parseTimeColumn.js';
import { BIDDING_ZONE, WHOLESALE_PRICE_LIMITS } from './priceLimits.js';

// Our headers, and those of SMARD's German and English exports.
const COLUMNS = {
  start: /^(start|datumvon|startdate)$/,
  wholesaleEurMwh: /^(wholesaleeurmwh$|deutschlandluxemburg|germanyluxembourg)/,
  co2gPerKwh: /^co2g(per)?kwh$/,
  zone: /^(bidding)?zone$/,
};

const CO2_LIMITS = {
  minimum: 0,
  maximum: 2000,
  decimalCount: 9,
  isOptional: true,
};

// SMARD writes this for an hour whose price it has not published.
const UNPUBLISHED_PRICE = '-';

function requireBiddingZone({ headerLine, headers, rows }) {
  if (!headers.wholesaleEurMwh) {
    throw new ImportError(
      headerLine,
      `no price column for the bidding zone ${BIDDING_ZONE.name} (wholesaleEurMwh, Deutschland/Luxemburg or Germany/Luxembourg)`,
    );
  }
  const foreignRow = rows.find(({ zone }) => zone && !/^de.?lu$/i.test(zone));
  if (foreignRow) {
    throw new CellError(
      foreignRow,
      'zone',
      `is not the bidding zone ${BIDDING_ZONE.name}`,
    );
  }
}

/** The price points of our CSV format or of a SMARD export. */
export function parsePriceCsv(text) {
  const table = parseCsvTable(text, COLUMNS);
  requireColumns(table, ['start']);
  requireBiddingZone(table);

  const rows = table.rows.filter(
    row => row.wholesaleEurMwh !== UNPUBLISHED_PRICE,
  );
  const startsMs = parseStartColumn(rows, 'start');
  const prices = parseNumberColumn(
    rows,
    'wholesaleEurMwh',
    WHOLESALE_PRICE_LIMITS,
  );
  const co2Values = parseNumberColumn(rows, 'co2gPerKwh', CO2_LIMITS);
  return rows.map(({ line }, index) => ({
    line,
    startMs: startsMs[index],
    wholesaleEurMwh: prices[index],
    co2gPerKwh: co2Values[index],
  }));
}
