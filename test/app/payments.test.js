import { getNextMonthStart } from '@arnika/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { addReadings, CARD_DETAILS } from '../helpers/customerFlows';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer({ now: '2023-12-01T09:00:00Z' });

let monthStart = '2023-12-01';

function advanceToNextMonth() {
  monthStart = getNextMonthStart(monthStart);
  return server.setClock(`${monthStart}T09:00:00Z`);
}

/** A new card customer whose first deposit of 80 € has been charged with outcome. */
async function chargeFirstDeposit(outcome) {
  await server.api.put('/dev/billing', { outcome: 'succeed' });
  const customer = await server.signUp({
    paymentMethod: CARD_DETAILS,
    startDate: getNextMonthStart(monthStart),
  });
  await server.api.put('/dev/billing', { outcome });
  await advanceToNextMonth();
  await server.api.put('/dev/billing', { outcome: 'succeed' });
  return customer;
}

async function openBillingAfterFailedCard() {
  const customer = await chargeFirstDeposit('fail');
  const app = await renderApp(server, { customer });
  await pressTab('Billing');
  return app;
}

async function submitNewCard() {
  await pressButton('Change payment method');
  await pressControl('radio', 'Card');
  await fillField('Card number', '5555555555554444');
  await fillField('Expiry date', '1249');
  await fillField('Security code', '737');
  await pressButton('Save and pay €80.00');
}

test('acceptance check 10: after a failed card payment, Billing shows the overdue invoice and prompts for another payment method', async () => {
  const app = await openBillingAfterFailedCard();

  expect(
    await screen.findByRole('button', { name: 'Overdue' }),
  ).toHaveTextContent(/deposit.*€80.00/);
  await pressButton('Change payment method');
  expect(app.getScreenName()).toBe('PaymentMethod');
});

test('a new card pays the overdue invoice and clears the banner', async () => {
  await openBillingAfterFailedCard();

  await submitNewCard();

  expect(await screen.findByRole('button', { name: 'Paid' })).toHaveTextContent(
    /deposit.*€80.00/,
  );
  expect(screen.queryByText('€80.00 is overdue')).toBeNull();
});

test('a card number never reaches AsyncStorage', async () => {
  await openBillingAfterFailedCard();

  await submitNewCard();
  await screen.findByText('Card ending 4444');

  const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).toMatch(/4444/);
  expect(JSON.stringify(entries)).not.toMatch(/5555 ?5555/);
});

test('a declined card stays in the form, with the reason', async () => {
  await openBillingAfterFailedCard();
  await server.api.put('/dev/billing', { outcome: 'fail' });

  await submitNewCard();

  expect(await screen.findByText(/use another card/)).toBeVisible();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
    '5555 5555 5555 4444',
  );
});

test('a new mandate announces the debit of the overdue amount', async () => {
  await openBillingAfterFailedCard();
  await pressButton('Change payment method');

  await fillField('IBAN', 'de89370400440532013000');
  await pressButton('Save and pay €80.00');

  expect(await screen.findByText(/We'll debit €80.00/)).toBeOnTheScreen();
});

test('"Pay now" retries the same card', async () => {
  await openBillingAfterFailedCard();
  await pressButton('Change payment method');

  await pressButton(/Pay now/);

  expect(
    await screen.findByText('Thank you, €80.00 is paid.'),
  ).toBeOnTheScreen();
});

test("a payment's receipt says why it failed", async () => {
  await openBillingAfterFailedCard();
  await pressTab('Payments');

  await pressButton('Failed');

  const sheet = within(await screen.findByTestId('sheet'));
  expect(sheet.getByText('Your card was declined.')).toBeOnTheScreen();
});

test("a card customer enters the IBAN for a refund from Home's banner", async () => {
  const customer = await chargeFirstDeposit('succeed');
  await addReadings(customer, { [monthStart]: 1000 });
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});
  await advanceToNextMonth();
  await addReadings(customer, { [monthStart]: 1100 });
  await server.setClock(`${monthStart}T12:00:00Z`);
  await renderApp(server, { customer });

  await pressButton('Enter IBAN');
  await fillField('IBAN', 'DE02100500000054540402');
  await pressButton('Refund to this account');

  expect(
    await screen.findByText(/refund to the account ending 0402/),
  ).toBeOnTheScreen();
});
