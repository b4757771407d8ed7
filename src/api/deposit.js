import { client } from './client';

export function saveDeposit(amountEur) {
  return client.put('/deposit', { amountEur });
}
