import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../test/helpers/assertProperty';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

const timeArbitrary = fc
  .nat(24 * 60 - 1)
  .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));

it.each([
  ['date', dateArbitrary],
  ['time', timeArbitrary],
])('round-trips any %s', (mode, arbitrary) => {
  assertProperty(arbitrary, value => {
    expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
  });
});

it('covers both boundary days of a range in local time', () => {
  expect(
    parsePickerRange({ minimumDate: '2026-03-01', maximumDate: '2026-03-29' }),
  ).toEqual({
    minimumDate: new Date(2026, 2, 1, 0, 0),
    maximumDate: new Date(2026, 2, 29, 23, 59),
  });
});

it.each([
  ['2026-02-28', '2026-03-01'],
  ['2026-03-15', '2026-03-15'],
  ['2026-04-01', '2026-03-31'],
])('clamps %s to %s within March', (value, expectedValue) => {
  const range = { minimumDate: '2026-03-01', maximumDate: '2026-03-31' };

  expect(clampPickerValue({ value, ...range })).toBe(expectedValue);
});
