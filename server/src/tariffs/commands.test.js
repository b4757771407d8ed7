import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DYNAMIC_ORDER,
  importText,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const HEADER =
  'Postcodes;Valid from;workPriceCt;baseFeeEur;dynamicComponentCt;expectedDynamicPriceCt';

const server = setUpTestServer();

/** Each row is 'postcodes;validFrom;workPriceCt'. */
function importTariffs(...rows) {
  return importText(
    server,
    'tariffs',
    [HEADER, ...rows.map(row => `${row};10;20;28`)].join('\n'),
  );
}

function importOffers(...rows) {
  return importText(
    server,
    'tariffs',
    ['priceCapCt,monthlyFeeEur', ...rows].join('\n'),
  );
}

async function getQuotedPriceCt(postcode) {
  const { body } = await server.api.post('/quotes', {
    postcode,
    yearlyKwh: 2800,
    meterType: 'standard',
    tariff: 'fixed',
  });
  return body.workPriceCt;
}

test('quotes the longest matching prefix', async () => {
  await importTariffs('0*;01.01.2023;31,5', '01067;01.01.2022;32,5');

  assert.deepEqual(
    [await getQuotedPriceCt('01067'), await getQuotedPriceCt('04229')],
    [32.5, 31.5],
  );
});

test('does not quote a tariff before it is valid', async () => {
  await importTariffs('2*;2023-12-01;33', '2*;2023-12-02;34');

  assert.equal(await getQuotedPriceCt('20255'), 33);
});

test('leaves a signed contract at its price', async () => {
  const customer = await server.signUp({ postcode: '30159' });

  await importTariffs('3*;2023-01-01;50');

  assert.equal((await customer.get('/home')).body.contract.workPriceCt, 30);
});

test('prints how many tariffs changed', async () => {
  await importTariffs('4*;2023-01-01;31', '5*;2023-01-01;31');

  assert.equal(
    await importTariffs('4*;2023-01-01;31', '5*;2023-01-01;32'),
    'Tariffs: 1 new or changed, 1 unchanged.',
  );
});

test('imports nothing when a postcode has lost its leading zero', async () => {
  await assert.rejects(
    importTariffs('6*;2023-01-01;31', '1067;2023-01-01;31'),
    /Line 3: postcodes "1067"/,
  );

  assert.equal(await getQuotedPriceCt('60311'), 30);
});

test('withdraws the cap offers that a file leaves out', async () => {
  await importOffers('38,2.5');

  const { offers } = (
    await (await server.signUp(DYNAMIC_ORDER)).get('/price-cap')
  ).body;
  assert.deepEqual(
    offers.map(offer => offer.priceCapCt),
    [38],
  );
});

test('leaves an ordered cap at its fee', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await importOffers('38,2.5');
  await customer.put('/price-cap', { priceCapCt: 38 });

  await importOffers('38,9');

  assert.equal(
    (await customer.get('/price-cap')).body.priceCaps[0].monthlyFeeEur,
    2.5,
  );
});
