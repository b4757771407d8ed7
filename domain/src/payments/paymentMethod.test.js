import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import {
  normalizeCardExpiry,
  normalizeIban,
  validateCardNumber,
  validateIban,
  validatePaymentMethod,
} from './paymentMethod.js';

const TODAY = '2024-03-31';

function changeDigit(text, index, offset) {
  const digit = (Number(text[index]) + offset) % 10;
  return text.slice(0, index) + digit + text.slice(index + 1);
}

for (const text of [
  'de89 3704 0044 0532 0130 00',
  ' DE89-3704-0044-0532-0130-00\n',
  'IBAN: DE89\u00a0370400440532013000',
]) {
  test(`reads the IBAN ${JSON.stringify(text)}`, () => {
    assert.equal(normalizeIban(text), 'DE89370400440532013000');
  });
}

for (const text of ['3/29', '0329', '03 / 29', '03.2029', '032029', '03-29']) {
  test(`reads the expiry "${text}" as 03/29`, () => {
    assert.equal(normalizeCardExpiry(text), '03/29');
  });
}

for (const [description, details] of [
  ['a Swiss account', { ...SEPA_DETAILS, iban: 'CH9300762011623852957' }],
  [
    'an account holder in any script',
    { ...SEPA_DETAILS, accountHolder: '李娜' },
  ],
  ['a card until the end of its month', { ...CARD_DETAILS, expiry: '03/24' }],
  [
    'a card with 15 digits and a four-digit code',
    { ...CARD_DETAILS, cardNumber: '3782 822463 10005', cvc: '1234' },
  ],
]) {
  test(`accepts ${description}`, () => {
    assert.equal(validatePaymentMethod(details, TODAY), null);
  });
}

for (const [details, field, value, code] of [
  [SEPA_DETAILS, 'accountHolder', ' ', 'ACCOUNT_HOLDER_REQUIRED'],
  [SEPA_DETAILS, 'iban', 'DE8937040044053201300', 'IBAN_INVALID'],
  [SEPA_DETAILS, 'iban', 'TR330006100519786457841326', 'IBAN_OUTSIDE_SEPA'],
  [CARD_DETAILS, 'cardNumber', '4242', 'CARD_NUMBER_INVALID'],
  [CARD_DETAILS, 'expiry', '13/29', 'CARD_EXPIRY_INVALID'],
  [CARD_DETAILS, 'expiry', '129', 'CARD_EXPIRY_INVALID'],
  [CARD_DETAILS, 'expiry', '02/24', 'CARD_EXPIRED'],
  [CARD_DETAILS, 'cvc', '12', 'CARD_CVC_INVALID'],
]) {
  test(`rejects ${field} "${value}" with ${code}`, () => {
    assert.deepEqual(
      validatePaymentMethod({ ...details, [field]: value }, TODAY),
      { code, field },
    );
  });
}

test('detects any one mistyped digit of an IBAN', () => {
  assertProperty(
    fc.integer({ min: 2, max: 21 }),
    fc.integer({ min: 1, max: 9 }),
    (index, offset) =>
      validateIban(changeDigit(SEPA_DETAILS.iban, index, offset)) !== null,
  );
});

test('detects any one mistyped digit of a card number', () => {
  assertProperty(
    fc.nat(15),
    fc.integer({ min: 1, max: 9 }),
    (index, offset) =>
      validateCardNumber(
        changeDigit(CARD_DETAILS.cardNumber, index, offset),
      ) !== null,
  );
});
