import {
  EMPTY_PAYMENT_VALUES,
  formatExpiryInput,
  formatInGroupsOfFour,
  toPaymentDetails,
} from './paymentForm';

test.each([
  ['DE89', 'DE89'],
  ['DE893', 'DE89 3'],
  ['4242-4242 42', '4242 4242 42'],
])('groups "%s" as "%s"', (text, expectedText) => {
  expect(formatInGroupsOfFour(text)).toBe(expectedText);
});

test.each([
  ['12', '12'],
  ['122', '12/2'],
  ['32', '3/2'],
  ['03/2029', '03/2029'],
])('shows the typed expiry "%s" as "%s"', (text, expectedText) => {
  expect(formatExpiryInput(text)).toBe(expectedText);
});

test('sends no card number along with a direct debit', () => {
  const values = { ...EMPTY_PAYMENT_VALUES, iban: 'DE89', cardNumber: '4242' };

  expect(toPaymentDetails(values)).toEqual({
    type: 'sepa',
    accountHolder: '',
    iban: 'DE89',
  });
});
