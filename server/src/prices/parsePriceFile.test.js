import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePriceFile } from './parsePriceFile.js';

const HEADER = 'start,wholesaleEurMwh,co2gPerKwh';
const QUARTER_HOURS = [
  '2025-11-01T00:00Z,10,100',
  '2025-11-01T00:15Z,20,200',
  '2025-11-01T00:30Z,30,200',
  '2025-11-01T00:45Z,40.02,300',
];

function parsePrices(...lines) {
  return parsePriceFile(lines.join('\n')).map(hour => [
    hour.start.toISOString().slice(0, 13),
    hour.wholesaleEurMwh,
  ]);
}

function createSeries({
  zone = '10Y1001A1001A82H',
  sequence = 1,
  curveType = 'A03',
  resolution = 'PT15M',
  pricesByPosition = { 1: 50 },
}) {
  const points = Object.entries(pricesByPosition).map(
    ([position, price]) =>
      `<Point><position>${position}</position><price.amount>${price}</price.amount></Point>`,
  );
  return `<TimeSeries>
    <in_Domain.mRID codingScheme="A01">${zone}</in_Domain.mRID>
    <currency_Unit.name>EUR</currency_Unit.name>
    <price_Measure_Unit.name>MWH</price_Measure_Unit.name>
    <classificationSequence_AttributeInstanceComponent.position>${sequence}</classificationSequence_AttributeInstanceComponent.position>
    <curveType>${curveType}</curveType>
    <Period>
      <timeInterval><start>2025-11-01T00:00Z</start><end>2025-11-01T02:00Z</end></timeInterval>
      <resolution>${resolution}</resolution>
      ${points.join('\n')}
    </Period>
  </TimeSeries>`;
}

function parseDocument(...series) {
  return parsePrices(
    '<Publication_MarketDocument><type>A44</type>',
    ...series.map(createSeries),
    '</Publication_MarketDocument>',
  );
}

test('reads a price of zero and an unknown CO₂ value', () => {
  assert.deepEqual(parsePriceFile(`${HEADER}\n2024-01-01T00:00:00Z,0.00,`), [
    {
      start: new Date('2024-01-01T00:00Z'),
      wholesaleEurMwh: 0,
      co2gPerKwh: null,
    },
  ]);
});

test('averages the price and CO₂ of four quarter hours', () => {
  assert.deepEqual(parsePriceFile([HEADER, ...QUARTER_HOURS].join('\n')), [
    {
      start: new Date('2025-11-01T00:00Z'),
      wholesaleEurMwh: 25.01,
      co2gPerKwh: 200,
    },
  ]);
});

test('reads a file that changes from hours to quarter hours', () => {
  assert.deepEqual(
    parsePrices(HEADER, '2025-10-31T23:00Z,5,', ...QUARTER_HOURS),
    [
      ['2025-10-31T23', 5],
      ['2025-11-01T00', 25.01],
    ],
  );
});

test('refuses an hour that lacks a quarter', () => {
  assert.throws(
    () => parsePrices(HEADER, ...QUARTER_HOURS.slice(1)),
    /Line 2: .* has 3 of 4 quarter hours/,
  );
});

test('refuses quarter hours that end after the full hour', () => {
  assert.throws(
    () => parsePrices(HEADER, ...QUARTER_HOURS, '2025-11-01T01:00Z,5,'),
    /Line 6: .* has 1 of 4 quarter hours/,
  );
});

test("reads SMARD's German export across the repeated hour", () => {
  const prices = parsePrices(
    'Datum von;Datum bis;Deutschland/Luxemburg [€/MWh] Originalauflösungen;Belgien [€/MWh]',
    '26.10.2025 02:00;26.10.2025 03:00;1.002,50;1',
    '26.10.2025 02:00;26.10.2025 03:00;-3,10;1',
    '26.10.2025 03:00;26.10.2025 04:00;-;1',
  );

  assert.deepEqual(prices, [
    ['2025-10-26T00', 1002.5],
    ['2025-10-26T01', -3.1],
  ]);
});

test("reads midnight and noon in SMARD's English export", () => {
  const prices = parsePrices(
    'Start date;End date;Germany/Luxembourg [€/MWh] Calculated resolutions',
    'Jan 2, 2025 12:00 AM;Jan 2, 2025 1:00 AM;1,002.50',
    'Jan 2, 2025 12:00 PM;Jan 2, 2025 1:00 PM;7.00',
  );

  assert.deepEqual(prices, [
    ['2025-01-01T23', 1002.5],
    ['2025-01-02T11', 7],
  ]);
});

test('refuses a SMARD export of another bidding zone', () => {
  assert.throws(
    () =>
      parsePrices(
        'Datum von;Datum bis;Schweiz [€/MWh]',
        '01.01.2025 00:00;01.01.2025 01:00;1',
      ),
    /Line 1: no price column for the bidding zone DE-LU/,
  );
});

test('refuses a row of another bidding zone', () => {
  assert.throws(
    () => parsePrices('zone,start,wholesaleEurMwh', 'AT,2025-01-01T00:00Z,1'),
    /Line 2: zone "AT"/,
  );
});

test('repeats the previous price at the positions that curve type A03 omits', () => {
  assert.deepEqual(
    parseDocument({ pricesByPosition: { 1: 10, 4: 50, 6: 90 } }),
    [
      ['2025-11-01T00', 20],
      ['2025-11-01T01', 80],
    ],
  );
});

test('reads only the auction with sequence 1', () => {
  const prices = parseDocument(
    { sequence: 2 },
    { resolution: 'PT60M', pricesByPosition: { 1: 7, 2: -8 } },
  );

  assert.deepEqual(prices, [
    ['2025-11-01T00', 7],
    ['2025-11-01T01', -8],
  ]);
});

for (const [name, series, expectedMessage] of [
  [
    'another bidding zone',
    { zone: '10YAT-APG------L' },
    /Line 2: bidding zone 10YAT-APG------L is not DE-LU/,
  ],
  [
    'a gap in curve type A01',
    { curveType: 'A01' },
    /Line 8: position 2 is missing/,
  ],
  ['an unknown resolution', { resolution: 'P1D' }, /Line 8: resolution P1D/],
  [
    'a position after its period',
    { pricesByPosition: { 1: 5, 9: 5 } },
    /Line 12: position 9/,
  ],
  [
    'text for a price',
    { pricesByPosition: { 1: 'x' } },
    /Line 11: price.amount "x" is not a number/,
  ],
  ['malformed XML', { resolution: '<' }, /Line 10: malformed XML/],
]) {
  test(`refuses a document with ${name}`, () => {
    assert.throws(() => parseDocument(series), expectedMessage);
  });
}

test("refuses ENTSO-E's response that it has no data", () => {
  assert.throws(
    () => parsePrices('<Acknowledgement_MarketDocument/>'),
    /not an ENTSO-E Publication_MarketDocument/,
  );
});
