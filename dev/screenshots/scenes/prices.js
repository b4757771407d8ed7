async function openPriceAlerts({ page, t, openScreen, pressControl }) {
  await page.context().grantPermissions(['notifications']);
  await openScreen('PriceAlerts');
  await pressControl('switch', t('prices.alerts.low.switch'));
  await pressControl('switch', t('prices.alerts.high.switch'));
}

export default [
  {
    name: 'prices-today',
    login: 'smart',
    run: ({ openScreen }) => openScreen('Prices'),
  },
  {
    name: 'prices-tomorrow',
    login: 'smart',
    async run({ t, openScreen, pressControl }) {
      await openScreen('Prices');
      await pressControl('tab', t('prices.days.tomorrow'));
    },
  },
  { name: 'prices-alerts', login: 'smart', run: openPriceAlerts },
  {
    name: 'prices-cap',
    login: 'smart',
    run: ({ openScreen }) => openScreen('PriceCap'),
  },
  {
    name: 'prices-cap-order',
    login: 'smart',
    async run({ openScreen, pressControl }) {
      await openScreen('PriceCap');
      await pressControl('radio', /^40/);
    },
  },
  {
    name: 'prices-cap-removal',
    login: 'smart',
    async run({ t, openScreen, pressButton }) {
      await openScreen('PriceCap');
      await pressButton(t('priceCap.removal.button'));
    },
  },
  {
    name: 'prices-fixed-tariff',
    login: 'standard',
    run: ({ openScreen }) => openScreen('Prices'),
  },
];
