import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { setUpPaymentServer } from '../../../test/helpers/paymentFlows.js';
import { deletePaymentData, exportPaymentData } from './customerData.js';

const server = setUpPaymentServer();

test("exports the customer's IBAN and payments in readable form", async () => {
  const { pool, config } = server.context;
  const customer = await server.signUpWithInvoice();

  const data = await exportPaymentData(pool, customer.id, config);

  assert.equal(data.paymentMethods[0].iban, 'DE89370400440532013000');
  assert.equal(data.payments[0].amountEur, 80);
});

test('deletion keeps only the methods that payments used, without card tokens', async () => {
  const customer = await server.signUpWithInvoice({
    paymentMethod: CARD_DETAILS,
  });
  await customer.put('/payment-method', SEPA_DETAILS);

  await deletePaymentData(server.context.pool, customer.id);

  assert.deepEqual(
    await server.queryRows(
      'select type, encrypted_card_token from payment_methods where customer_id = $1',
      [customer.id],
    ),
    [{ type: 'card', encryptedCardToken: null }],
  );
});
