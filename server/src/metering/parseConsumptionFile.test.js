import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { ImportError } from '../imports/importFile.js';
import { parseConsumptionFile } from './parseConsumptionFile.js';

function parseRows(...rows) {
  return parseConsumptionFile(['start;kwh', ...rows].join('\n'));
}

for (const [name, text] of Object.entries({
  'the plain format':
    'start,kwh\n2024-07-01T12:00:00Z,0.072\n2024-07-01T12:15:00Z,1.234\n',
  'semicolons and decimal commas':
    'start;kwh\n2024-07-01T12:00Z;0,072\n2024-07-01T12:15Z;1,234',
  'quoted decimal commas':
    '"start","kwh"\n"2024-07-01T12:00Z","0,072"\n"2024-07-01T12:15Z","1,234"',
  'tabs, other columns and another order':
    'note\t KWH \tStart\nx\t0.072\t2024-07-01T12:00Z\n\t1.234\t2024-07-01T12:15Z',
  'a title and empty rows':
    'Meter "A", July;\n;\nstart;kwh\n\n2024-07-01T12:00Z;0.072\n;\n2024-07-01T12:15Z;1.234\n\n',
  'German local times':
    'start;kwh\n01.07.2024 14:00;0,072\n1.7.24 14:15:00;1,234',
  exponents:
    'start;kwh\n2024-07-01T12:00Z;7,2E-02\n2024-07-01T12:15Z;1,234E+00',
  offsets:
    'start;kwh\n2024-07-01T14:00+02:00;0.072\n2024-07-01 08:15:00-04;1.234',
  'rows out of order and repeated':
    'start;kwh\n2024-07-01T12:15Z;1.234\n2024-07-01T12:00Z;0.072\n2024-07-01T12:15Z;1.234',
})) {
  test(`reads a file with ${name}`, () => {
    assert.deepEqual(parseConsumptionFile(text), [
      { start: new Date('2024-07-01T12:00Z'), valuesWh: [72, 1234] },
    ]);
  });
}

test('starts a new series after a row without a value', () => {
  const series = parseRows(
    '2024-07-01T12:00Z;1',
    '2024-07-01T12:15Z;',
    '2024-07-01T12:30Z;0',
  );

  assert.deepEqual(
    series.map(item => item.valuesWh),
    [[1000], [0]],
  );
});

const REPEATED_HOUR_ROWS = [
  '27.10.2024 01:45;1',
  '27.10.2024 02:00;2',
  '27.10.2024 02:00;3',
];

for (const [order, rows] of Object.entries({
  ascending: REPEATED_HOUR_ROWS,
  descending: REPEATED_HOUR_ROWS.toReversed(),
})) {
  test(`resolves the repeated hour in ${order} local times`, () => {
    assert.deepEqual(parseRows(...rows), [
      { start: new Date('2024-10-26T23:45Z'), valuesWh: [1000, 2000] },
      { start: new Date('2024-10-27T01:00Z'), valuesWh: [3000] },
    ]);
  });
}

for (const [name, row, expectedCause] of [
  ['negative kWh', '2024-07-01T12:15Z;-0,1', 'kwh "-0,1" is negative'],
  ['text for kWh', '2024-07-01T12:15Z;n/a', 'is not a number'],
  [
    'a fraction of a Wh',
    '2024-07-01T12:15Z;0,0725',
    'has more than 3 decimals',
  ],
  [
    'a thousands point among decimal commas',
    '2024-07-01T12:15Z;1.234',
    'is above 250',
  ],
  [
    'a misaligned minute',
    '2024-07-01T12:07Z;1',
    'is not aligned to a quarter hour',
  ],
  [
    'a misaligned second',
    '2024-07-01T12:15:30Z;1',
    'is not aligned to a quarter hour',
  ],
  ['a day that does not exist', '2024-02-30T12:00Z;1', 'is not a time'],
  [
    'an ambiguous order of day and month',
    '01/02/2024 12:00;1',
    'is not a time',
  ],
  ['a skipped local time', '31.03.2024 02:15;1', 'does not exist in Berlin'],
  ['one of two equal local times', '27.10.2024 02:15;1', 'add its UTC offset'],
  [
    'two values for one interval',
    '2024-07-01T12:00Z;2',
    'same start as line 2',
  ],
  ['surplus cells', '2024-07-01T12:15Z;0;5', 'more cells than the header'],
  ['an unclosed quote', '"2024-07-01T12:15Z;1', 'Quote Not Closed'],
]) {
  test(`refuses ${name} with its line`, () => {
    assert.throws(() => parseRows('2024-07-01T12:00Z;0,5', '', row), {
      message: new RegExp(`^Line 4: .*${expectedCause}`),
    });
  });
}

test('refuses a day of hourly values', () => {
  const rows = Array.from(
    { length: 24 },
    (_, hour) => `01.07.2024 ${hour}:00;0,4`,
  );

  assert.throws(
    () => parseRows(...rows),
    /Line 2: the rows are 60 minutes apart/,
  );
});

test('refuses a file without a kwh column', () => {
  assert.throws(
    () => parseConsumptionFile('start,wh\n2024-07-01T12:00Z,72'),
    /Line 1: the column kwh is missing/,
  );
});

test('reads any text or refuses it with a line', () => {
  const tokenArbitrary = fc.constantFrom(
    'start',
    'kwh',
    ';',
    ',',
    '\n',
    '"',
    '\0',
    ' ',
    '1',
    '-',
    '2024-07-01T12:00Z',
  );
  assertProperty(
    fc.array(tokenArbitrary, { maxLength: 20, size: 'max' }),
    tokens => {
      try {
        return parseConsumptionFile(tokens.join('')).length > 0;
      } catch (error) {
        return (
          error instanceof ImportError && /^Line \d+: /.test(error.message)
        );
      }
    },
  );
});
