import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDeletionBlocker } from './accountDeletion.js';

const SETTLED_CONTRACT = {
  status: 'ended',
  startDate: '2024-01-01',
  endDate: '2024-03-31',
  settledUntil: '2024-04-01',
};
const SETTLED_ACCOUNT = {
  contracts: [SETTLED_CONTRACT],
  unpaidTotalsEur: [],
  payableCreditEur: 0,
  unchosenRewardCount: 0,
};

test('allows the deletion of a settled account', () => {
  assert.equal(getDeletionBlocker(SETTLED_ACCOUNT), null);
});

for (const [description, changes, expectedCode] of [
  [
    'an earlier contract without its final invoice',
    {
      contracts: [
        { ...SETTLED_CONTRACT, settledUntil: null },
        SETTLED_CONTRACT,
      ],
    },
    'DELETION_FINAL_INVOICE_PENDING',
  ],
  [
    'a debt that equals a refund',
    { unpaidTotalsEur: [20, -20] },
    'DELETION_INVOICE_UNPAID',
  ],
  [
    'credit that waits for its payout',
    { payableCreditEur: 35 },
    'DELETION_REFUND_PENDING',
  ],
  [
    'a reward that is not chosen',
    { unchosenRewardCount: 1 },
    'DELETION_REWARD_UNCHOSEN',
  ],
]) {
  test(`blocks the deletion for ${description}`, () => {
    assert.equal(
      getDeletionBlocker({ ...SETTLED_ACCOUNT, ...changes }),
      expectedCode,
    );
  });
}
