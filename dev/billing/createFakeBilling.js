import { readDevState, writeDevState } from '../backend/devState.js';

export async function createFakeBilling({ pool }) {
  return {
    async purchase({ card }) {
      const outcome = (await readDevState(pool, 'billingOutcome')) ?? 'succeed';
      return outcome === 'succeed'
        ? {
            status: 'succeeded',
            cardToken: `card_${card.cardNumber.slice(-4)}`,
          }
        : { status: 'failed' };
    },
    getOutcome: async () =>
      (await readDevState(pool, 'billingOutcome')) ?? 'succeed',
    setOutcome: outcome => writeDevState(pool, 'billingOutcome', outcome),
  };
}
