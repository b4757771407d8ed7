async function submitValue({ t, openScreen, fillField, pressButton }, text) {
  await openScreen('Readings');
  await pressButton(t('readings.add'));
  await fillField(t('readings.form.value'), text);
  await pressButton(t('readings.form.save'));
}

export default [
  {
    name: 'readings-list',
    login: 'standard',
    run: ({ openScreen }) => openScreen('Readings'),
  },
  {
    name: 'readings-list-smart',
    login: 'smart',
    run: ({ openScreen }) => openScreen('Readings'),
  },
  {
    name: 'readings-requested',
    login: 'overdue',
    run: ({ customer, openScreen }) =>
      openScreen('AddReading', { requestedDate: customer.contract.startDate }),
  },
  {
    name: 'readings-empty',
    login: 'new',
    run: ({ openScreen }) => openScreen('Readings'),
  },
  {
    name: 'readings-details',
    login: 'standard',
    async run({ page, openScreen }) {
      await openScreen('Readings');
      await page.getByText(/^\+\d/).first().click();
    },
  },
  {
    name: 'readings-too-low',
    login: 'standard',
    run: tools => submitValue(tools, '900'),
  },
  {
    name: 'readings-too-high',
    login: 'standard',
    run: tools => submitValue(tools, '99000'),
  },
  {
    name: 'readings-queued',
    login: 'new',
    async run(tools) {
      await tools.page.getByText(tools.t('home.pending.firstDebit')).waitFor();
      await tools.page.context().setOffline(true);
      await submitValue(tools, '4711');
    },
  },
];
