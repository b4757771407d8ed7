import { client } from './client';
import { getIdempotencyOptions } from './idempotency';

export function fetchQuote({ postcode, yearlyKwh, meterType, tariff }) {
  return client.post('/quotes', { postcode, yearlyKwh, meterType, tariff });
}

export function fetchSuppliers() {
  return client.get('/suppliers');
}

export function createContract(order, idempotencyKey) {
  return client.post(
    '/contracts',
    order,
    getIdempotencyOptions(idempotencyKey),
  );
}

/** reason is 'cancellation' or 'withdrawal'. */
export function terminateContract(contractId, reason) {
  return client.post(`/contracts/${contractId}/${reason}`, {});
}
