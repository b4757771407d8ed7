import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createModel } from '../../../test/helpers/usageModels.js';
import { getReadingRequest } from './readingRequest.js';

function getRequestOn(date, options) {
  return getReadingRequest(
    createModel({ now: `${date}T10:00:00Z`, ...options }),
  );
}

test('asks for nothing before supply starts', () => {
  assert.equal(getRequestOn('2024-12-31'), null);
});

test('asks for the opening reading on the start date', () => {
  assert.deepEqual(getRequestOn('2025-01-01'), {
    reason: 'opening',
    date: '2025-01-01',
  });
});

test('takes a reading 14 days before the start as the opening one', () => {
  assert.equal(
    getRequestOn('2025-01-01', { valuesByDate: { '2024-12-18': 1 } }),
    null,
  );
});

test('asks for nothing while the last reading is 30 days old', () => {
  assert.equal(
    getRequestOn('2025-01-31', { valuesByDate: { '2025-01-01': 1 } }),
    null,
  );
});

test('asks again once the last reading is 31 days old', () => {
  assert.deepEqual(
    getRequestOn('2025-02-01', { valuesByDate: { '2025-01-01': 1 } }),
    { reason: 'outdated', date: '2025-01-01' },
  );
});

test('asks for the closing reading when the billing year is over', () => {
  const valuesByDate = { '2025-01-01': 1, '2025-12-20': 3000 };

  assert.deepEqual(getRequestOn('2026-01-01', { valuesByDate }), {
    reason: 'closing',
    date: '2026-01-01',
  });
});

test('asks for nothing while intervals arrive', () => {
  assert.equal(
    getRequestOn('2025-06-01', {
      valuesByDate: { '2025-01-01': 1 },
      lastIntervalDate: '2025-05-31',
    }),
    null,
  );
});
