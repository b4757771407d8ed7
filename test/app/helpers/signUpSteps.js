import { screen } from '@testing-library/react-native';
import { createOrder } from '../../helpers/customerFlows';
import { fillField, pressButton, pressControl } from './interactions';

export const ORDER_BUTTON = 'Order with obligation to pay';

export function pressContinue() {
  return pressButton(/^Continue/);
}

export async function submitQuote() {
  await fillField('Postcode', '10115');
  await fillField('Yearly usage', '2800');
  await pressContinue();
}

export async function fillDetails() {
  const order = createOrder();
  await fillField('Full name', order.name);
  await fillField('Street and number', order.street);
  await fillField('City', order.city);
  await fillField('Meter number', order.meterNumber);
  await fillField('Previous supplier', order.previousSupplier);
}

export async function openPaymentStep() {
  await submitQuote();
  await fillDetails();
  await pressContinue();
}

export async function submitIban(iban = 'de89 3704 0044 0532 0130 00') {
  await fillField('IBAN', iban);
  await pressContinue();
}

/** Resolves to the code that arrives. */
export async function requestCode(server, email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Check your inbox');
  return server.getLoginCode(email);
}

export async function giveConsents() {
  await pressControl('checkbox', /cancel my contract/);
  await pressControl('checkbox', /mandate|my card/);
}
