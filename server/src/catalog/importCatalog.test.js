import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { importText } from '../../../test/helpers/meteringFlows.js';
import { openStore } from '../../../test/helpers/storeClient.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

const DEMO_DIRECTORY = join(import.meta.dirname, '../../../dev/demo/catalog');

const PRODUCT = {
  sku: 'lamp-1',
  category: 'Smart home',
  priceEur: '1.249,50 €',
  deliveryDayCount: '2',
  artwork: join(DEMO_DIRECTORY, 'artwork/led-bulbs.svg'),
  nameEn: 'Lamp',
  nameDe: 'Leuchte',
  summaryEn: 'Bright',
  summaryDe: 'Hell',
  descriptionEn: 'For the kitchen.',
  descriptionDe: 'Für die Küche.',
  featuresEn: 'Dimmable',
  featuresDe: 'Dimmbar',
};

const PERK = {
  id: 'cinema',
  partner: 'Lichtspiel',
  category: 'leisure',
  code: 'FILM5',
  validUntil: '1.12.2023',
  titleEn: 'Cheaper tickets',
  titleDe: 'Günstiger ins Kino',
  descriptionEn: 'On Mondays.',
  descriptionDe: 'Immer montags.',
};

const SOLAR_PARTNER = {
  id: 'elbe',
  name: 'Elbsolar',
  email: 'post@elbsolar.example',
  regions: '01*, 04229',
  descriptionEn: 'Roofs in Saxony.',
  descriptionDe: 'Dächer in Sachsen.',
};

/** Imports rows as a German spreadsheet saves them. */
function importRows(...rows) {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  return importText(
    server,
    'catalog',
    lines.map(cells => cells.join(';')).join('\r\n'),
  );
}

async function listItems(path, language) {
  const customer = await server.logIn({ language });
  const { body } = await customer.get(path);
  return body.items;
}

for (const fileName of [
  'products.csv',
  'perks.csv',
  'solarPartners.csv',
  'otherSuppliers.csv',
]) {
  test(`changes nothing when ${fileName} is imported again`, async () => {
    const path = join(DEMO_DIRECTORY, fileName);
    await server.runCli('catalog', 'import', path);

    const output = await server.runCli('catalog', 'import', path);

    assert.match(output, /: 0 new or changed, [1-9]\d* unchanged, 0 withdrawn/);
  });
}

test('prints what an import changed', async () => {
  await importRows(
    PRODUCT,
    { ...PRODUCT, sku: 'lamp-2' },
    { ...PRODUCT, sku: 'lamp-3' },
  );

  const output = await importRows(PRODUCT, {
    ...PRODUCT,
    sku: 'lamp-2',
    priceEur: '5',
  });

  assert.equal(output, 'Products: 1 new or changed, 1 unchanged, 1 withdrawn.');
});

test("shows a product's name as text, with its price", async () => {
  await importRows({ ...PRODUCT, nameEn: '<b>Lamp</b>' });
  const store = await openStore(server, await server.logIn());

  const { html } = await store.requestPage('/store/products/LAMP-1');

  assert.match(html, /<h1>&lt;b&gt;Lamp.*€1,249\.50/s);
});

test('keeps the order of a withdrawn product', async () => {
  await importRows(PRODUCT);
  const store = await openStore(server, await server.signUp());
  const { location } = await store.orderProduct('LAMP-1');

  await importRows({ ...PRODUCT, sku: 'lamp-2', nameEn: 'Other' });

  assert.match((await store.requestPage(location)).html, /1 × Lamp/);
});

test("lists a perk in the customer's language", async () => {
  await importRows(PERK);

  const [{ title, description }] = await listItems('/perks', 'de');

  assert.deepEqual(
    [title, description],
    ['Günstiger ins Kino', 'Immer montags.'],
  );
});

test('lists a perk on its last day and not after it', async () => {
  await importRows(PERK, { ...PERK, id: 'expired', validUntil: '2023-11-30' });

  const perks = await listItems('/perks');

  assert.deepEqual(
    perks.map(perk => perk.id),
    ['CINEMA'],
  );
});

test('replaces the solar partners', async () => {
  await importRows(SOLAR_PARTNER);

  const partners = await listItems('/solar-partners');

  assert.deepEqual(
    partners.map(partner => partner.regions),
    [['01', '04229']],
  );
});

test('imports nothing from a file with one bad row', async () => {
  await importRows(PERK);

  await assert.rejects(
    importRows({ ...PERK, code: 'NEW' }, { ...PERK, id: 'other', code: '' }),
    /Line 3: code "" is empty/,
  );

  assert.equal((await listItems('/perks'))[0].code, 'FILM5');
});

const PERK_HEADER = Object.keys(PERK).join(',');

test('refuses a file without rows', async () => {
  await assert.rejects(
    importText(server, 'catalog', PERK_HEADER),
    /no row follows the header/,
  );
});

test('withdraws a whole list with --allow-empty', async () => {
  await importRows(PERK);

  await importText(server, 'catalog', PERK_HEADER, '--allow-empty');

  assert.deepEqual(await listItems('/perks'), []);
});

const REFUSED_ROWS = [
  [
    'a fraction of a cent',
    { ...PRODUCT, priceEur: '0,999' },
    /more than 2 decimals/,
  ],
  [
    'an unknown category',
    { ...PRODUCT, category: 'toys' },
    /is not one of smart_home/,
  ],
  [
    'missing artwork',
    { ...PRODUCT, artwork: 'none.svg' },
    /artwork "none.svg" cannot be used/,
  ],
  [
    'artwork that is no image',
    { ...PRODUCT, artwork: join(DEMO_DIRECTORY, 'perks.csv') },
    /unsupported image format/,
  ],
  ['text in another encoding', { ...PERK, titleDe: 'G\ufffdnstig' }, /UTF-8/],
  [
    'a postcode without its leading zero',
    { ...SOLAR_PARTNER, regions: '4229' },
    /regions "4229"/,
  ],
  [
    'a missing column',
    { sku: 'lamp-1', category: 'other' },
    /priceEur is missing/,
  ],
];

for (const [description, row, expectedMessage] of REFUSED_ROWS) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(importRows(row), expectedMessage);
  });
}
