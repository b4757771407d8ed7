import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { hasUnsettledSupply } from '../readings/readingRules.js';
import { addDays } from '../time/calendar.js';
import {
  getTermination,
  getWithdrawalDeadline,
  hasSupplyBegun,
  isWithdrawable,
} from './termination.js';

const CONTRACT = {
  status: 'pending_switch',
  createdAt: '2024-01-17T23:30:00Z',
  confirmedAt: '2024-01-19T09:00:00Z',
  startDate: '2024-02-01',
  endDate: null,
  settledUntil: null,
};

test("counts the withdrawal period from Berlin's date of the order", () => {
  assert.equal(getWithdrawalDeadline(CONTRACT), '2024-02-01');
});

test('allows a withdrawal after a cancellation within the period', () => {
  const contract = { ...CONTRACT, status: 'cancelled', endDate: '2024-02-29' };

  assert.equal(isWithdrawable(contract, '2024-02-01'), true);
});

test('allows no second withdrawal', () => {
  const contract = {
    ...CONTRACT,
    ...getTermination(CONTRACT, 'withdrawal', '2024-02-01'),
  };

  assert.equal(isWithdrawable(contract, '2024-02-01'), false);
});

test('treats a confirmed contract as supplied before the job activates it', () => {
  assert.deepEqual(getTermination(CONTRACT, 'cancellation', '2024-02-01'), {
    status: 'cancelled',
    endDate: '2024-02-29',
  });
});

test('ends an overdue unconfirmed switch on the day before its start', () => {
  const contract = { ...CONTRACT, confirmedAt: null };

  assert.deepEqual(getTermination(contract, 'rejection', '2024-02-10'), {
    status: 'ended',
    endDate: '2024-01-31',
  });
});

test('never begins the supply of a contract that ended before its start', () => {
  const contract = { ...CONTRACT, status: 'ended', endDate: '2024-01-20' };

  assert.equal(hasSupplyBegun(contract, '2024-03-01'), false);
});

test('leaves nothing to bill when an unconfirmed contract ends, on any day', () => {
  assertProperty(dateArbitrary, dateArbitrary, (startDate, today) => {
    const contract = { ...CONTRACT, startDate, confirmedAt: null };

    const termination = getTermination(contract, 'cancellation', today);

    assert.equal(hasUnsettledSupply({ ...contract, ...termination }), false);
  });
});

test("cancels a supplied contract to the last day of today's month, on any day", () => {
  assertProperty(dateArbitrary, today => {
    const contract = { ...CONTRACT, startDate: '2020-01-01' };

    const { endDate } = getTermination(contract, 'cancellation', today);

    assert.equal(endDate.slice(0, 7), today.slice(0, 7));
    assert.equal(addDays(endDate, 1).slice(8), '01');
  });
});
