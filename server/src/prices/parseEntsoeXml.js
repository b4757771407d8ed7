import { DAY_MS, HOUR_MS, INTERVAL_MS } from '@arnika/domain';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ImportError } from '../imports/importFile.js';
import { parseNumberColumn } from '../imports/parseNumberColumn.js';
import { parseStartColumn } from '../imports/parseTimeColumn.js';
import { BIDDING_ZONE, WHOLESALE_PRICE_LIMITS } from './priceLimits.js';

const RESOLUTIONS_MS = new Map([
  ['PT15M', INTERVAL_MS],
  ['PT60M', HOUR_MS],
]);
const MAX_PERIOD_MS = 367 * DAY_MS;

// Codes of the ENTSO-E code list.
const PRICE_DOCUMENT = 'A44';
const DAY_AHEAD_CONTRACT = 'A01';
const VARIABLE_BLOCK_CURVE = 'A03';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  captureMetaData: true,
  isArray: name => ['TimeSeries', 'Period', 'Point'].includes(name),
});

/** Returns getLine(element), for elements that are asked for in document order. */
function createLineCounter(text) {
  let line = 1;
  let countedLength = 0;
  return element => {
    const startIndex = element[XMLParser.getMetaDataSymbol()]?.startIndex;
    if (startIndex > countedLength) {
      line += text.slice(countedLength, startIndex).split('\n').length - 1;
      countedLength = startIndex;
    }
    return line;
  };
}

function parseDocument(text) {
  const { err: syntaxError } = XMLValidator.validate(text);
  if (syntaxError) {
    throw new ImportError(
      syntaxError.line,
      `malformed XML (${syntaxError.msg})`,
    );
  }
  try {
    return parser.parse(text).Publication_MarketDocument;
  } catch (error) {
    throw new ImportError(1, `unreadable XML (${error.message})`);
  }
}

function requireZoneAndUnit(series, line) {
  const eicCode = series['in_Domain.mRID'];
  if (eicCode !== BIDDING_ZONE.eicCode) {
    throw new ImportError(
      line,
      `bidding zone ${eicCode} is not ${BIDDING_ZONE.name} (${BIDDING_ZONE.eicCode})`,
    );
  }
  const unit = `${series['currency_Unit.name']}/${series['price_Measure_Unit.name']}`;
  if (unit !== 'EUR/MWH') {
    throw new ImportError(line, `unit ${unit} is not EUR/MWH`);
  }
}

// Sequence 1 is the coupled European auction; sequence 2 is EXAA's separate one.
function isMainDayAheadAuction({
  'classificationSequence_AttributeInstanceComponent.position': sequence = '1',
  'contract_MarketAgreement.type': contractType = DAY_AHEAD_CONTRACT,
}) {
  return sequence === '1' && contractType === DAY_AHEAD_CONTRACT;
}

function parsePeriodTimes({ timeInterval, resolution }, line) {
  const stepMs = RESOLUTIONS_MS.get(resolution);
  if (!stepMs) {
    throw new ImportError(
      line,
      `resolution ${resolution} is not PT15M or PT60M`,
    );
  }
  const row = {
    line,
    start: String(timeInterval?.start),
    end: String(timeInterval?.end),
  };
  const [startMs] = parseStartColumn([row], 'start');
  const [endMs] = parseStartColumn([row], 'end');
  if (startMs % stepMs !== 0 || endMs % stepMs !== 0) {
    throw new ImportError(
      line,
      `timeInterval is not aligned to resolution ${resolution}`,
    );
  }
  if (endMs <= startMs || endMs - startMs > MAX_PERIOD_MS) {
    throw new ImportError(line, 'timeInterval is empty or longer than a year');
  }
  return { startMs, stepMs, positionCount: (endMs - startMs) / stepMs };
}

function parsePointsByPosition(points, positionCount, getLine) {
  const rows = points.map(point => ({
    line: getLine(point),
    position: Number(point.position),
    'price.amount': String(point['price.amount'] ?? ''),
  }));
  const prices = parseNumberColumn(
    rows,
    'price.amount',
    WHOLESALE_PRICE_LIMITS,
  );
  const pointsByPosition = new Map();
  rows.forEach(({ line, position }, index) => {
    if (
      !Number.isInteger(position) ||
      position < 1 ||
      position > positionCount
    ) {
      throw new ImportError(
        line,
        `position ${position} is not between 1 and ${positionCount}`,
      );
    }
    if (pointsByPosition.has(position)) {
      throw new ImportError(line, `position ${position} occurs twice`);
    }
    pointsByPosition.set(position, { line, wholesaleEurMwh: prices[index] });
  });
  return pointsByPosition;
}

function parsePeriod(period, curveType, getLine) {
  const line = getLine(period);
  const { startMs, stepMs, positionCount } = parsePeriodTimes(period, line);
  const pointsByPosition = parsePointsByPosition(
    period.Point ?? [],
    positionCount,
    getLine,
  );
  const points = [];
  for (let index = 0; index < positionCount; index++) {
    // A variable block curve omits a position that repeats the previous price.
    const repeatedPoint =
      curveType === VARIABLE_BLOCK_CURVE ? points.at(-1) : null;
    const point = pointsByPosition.get(index + 1) ?? repeatedPoint;
    if (!point) {
      throw new ImportError(line, `position ${index + 1} is missing`);
    }
    points.push({
      ...point,
      startMs: startMs + index * stepMs,
      co2gPerKwh: null,
    });
  }
  return points;
}

/** The price points of an ENTSO-E day-ahead price document. */
export function parseEntsoeXml(text) {
  const priceDocument = parseDocument(text);
  if (priceDocument?.type !== PRICE_DOCUMENT) {
    throw new ImportError(
      1,
      `not an ENTSO-E Publication_MarketDocument of type ${PRICE_DOCUMENT}`,
    );
  }
  const getLine = createLineCounter(text);
  return (priceDocument.TimeSeries ?? []).flatMap(series => {
    requireZoneAndUnit(series, getLine(series));
    const periods = isMainDayAheadAuction(series) ? (series.Period ?? []) : [];
    return periods.flatMap(period =>
      parsePeriod(period, series.curveType, getLine),
    );
  });
}
