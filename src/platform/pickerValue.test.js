import fc from 'fast-check';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerRange,
  parsePickerValue,
} from './pickerValue';

const isoStrings = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

it.each([
  ['date', isoStrings.map(isoString => isoString.slice(0, 10))],
  ['time', isoStrings.map(isoString => isoString.slice(11, 16))],
])('round-trips any %s', (mode, values) => {
  fc.assert(
    fc.property(values, value => {
      expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(
        value,
      );
    }),
    { seed: 1 },
  );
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
