import { addUsedKwh } from './addUsedKwh';

function listUsedKwh(readings) {
  return addUsedKwh(readings).map(reading => reading.usedKwh);
}

test('subtracts the previous reading exactly', () => {
  const readings = [
    { valueKwh: 1000.3, meterIndex: 0 },
    { valueKwh: 1000.1, meterIndex: 0 },
  ];

  expect(listUsedKwh(readings)).toEqual([0.2, null]);
});

test('does not subtract across a meter exchange', () => {
  const readings = [
    { valueKwh: 50, meterIndex: 1 },
    { valueKwh: 0, meterIndex: 1 },
    { valueKwh: 12100, meterIndex: 0 },
    { valueKwh: 12000, meterIndex: 0 },
  ];

  expect(listUsedKwh(readings)).toEqual([50, null, 100, null]);
});
