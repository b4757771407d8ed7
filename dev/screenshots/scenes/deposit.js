export default [
  {
    name: 'deposit-minimum',
    login: 'standard',
    async run({ t, page, openTab }) {
      await openTab('Billing');
      await page
        .getByLabel(t('deposit.slider'))
        .click({ position: { x: 1, y: 22 } });
    },
  },
];
