import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatEur, formatNumber } from './format.js';

test('puts the euro sign first in English', () => {
  assert.equal(formatEur(-1234.5, 'en'), '−€1,234.50');
});

test('puts the euro sign last in German', () => {
  assert.equal(formatEur(-1234.5, 'de'), '−1.234,50\u00a0€');
});

test('shows no minus sign on a value that rounds to zero', () => {
  assert.equal(formatNumber(-0.001, 'en', 1), '0.0');
});

test('shows an instant in Berlin time', () => {
  assert.equal(
    formatDate('2024-06-30T22:30:00Z', 'de', 'dateTime'),
    '1. Juli 2024, 00:30',
  );
});
