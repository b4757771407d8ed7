import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getSuggestedStartDate,
  validateMeterNumber,
  validatePostcode,
  validateStartDate,
  validateYearlyKwh,
} from './signUp.js';

for (const [yearlyKwh, isValid] of [
  [0.9, false],
  [1, true],
  [100_000, true],
  [100_001, false],
  [null, false],
]) {
  test(`${isValid ? 'accepts' : 'rejects'} ${yearlyKwh} kWh a year`, () => {
    assert.equal(validateYearlyKwh(yearlyKwh) === null, isValid);
  });
}

for (const [startDate, expectedCode] of [
  ['2024-03-04', 'START_DATE_TOO_EARLY'],
  ['2024-03-05', undefined],
  ['2026-02-20', undefined],
  ['2026-02-21', 'START_DATE_TOO_LATE'],
]) {
  test(`${expectedCode ? 'rejects' : 'accepts'} a start on ${startDate} for an order of 2024-02-20`, () => {
    assert.equal(
      validateStartDate(startDate, '2024-02-20')?.code,
      expectedCode,
    );
  });
}

test('accepts a postcode with a leading zero', () => {
  assert.equal(validatePostcode('04229'), null);
});

test('accepts a meter number in the groups that are printed on the meter', () => {
  assert.equal(validateMeterNumber('1 emh00 1234 5678'), null);
});

for (const [today, expectedDate] of [
  ['2023-12-18', '2024-01-01'],
  ['2023-12-19', '2024-02-01'],
]) {
  test(`suggests a start on ${expectedDate} for an order of ${today}`, () => {
    assert.equal(getSuggestedStartDate(today), expectedDate);
  });
}
