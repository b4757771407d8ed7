import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhone, rankSolarPartners, validatePhone } from './solar.js';

for (const phone of [
  '030 23125 100',
  '(030) 23125-100',
  '030/23125100',
  '+49 (0)30 23125 100',
  '0049 30 23125100',
]) {
  test(`accepts the phone number ${phone}`, () => {
    assert.equal(validatePhone(phone), null);
  });
}

for (const phone of ['', '23125100', '030', '030 CALL ME']) {
  test(`rejects the phone number "${phone}"`, () => {
    assert.equal(validatePhone(phone).code, 'PHONE_INVALID');
  });
}

test('drops the trunk prefix after a country code', () => {
  assert.equal(normalizePhone('+49 (0)30 23125-100'), '+493023125100');
});

test('ranks local partners before nationwide ones, and the others last', () => {
  const partners = [
    { name: 'South', regions: ['8', '9'] },
    { name: 'Nationwide', regions: [''] },
    { name: 'Leipzig', regions: ['01', '04'] },
  ];

  const rankedPartners = rankSolarPartners(partners, '04229');

  assert.deepEqual(
    rankedPartners.map(partner => [partner.name, partner.servesPostcode]),
    [
      ['Leipzig', true],
      ['Nationwide', true],
      ['South', false],
    ],
  );
});
