function createUsageScene(login, range, { isPreviousPeriod = false } = {}) {
  return {
    name: `usage-${login}-${range}`,
    login,
    async run({ t, openTab, pressControl, pressButton }) {
      await openTab('Usage');
      await pressControl('tab', t(`usage.ranges.${range}`));
      if (isPreviousPeriod) {
        await pressButton(t(`usage.previous.${range}`));
      }
    },
  };
}

export default [
  createUsageScene('standard', 'day', { isPreviousPeriod: true }),
  createUsageScene('standard', 'month'),
  createUsageScene('standard', 'year', { isPreviousPeriod: true }),
  createUsageScene('smart', 'day', { isPreviousPeriod: true }),
  createUsageScene('smart', 'month', { isPreviousPeriod: true }),
  createUsageScene('smart', 'year', { isPreviousPeriod: true }),
  createUsageScene('overdue', 'month'),
  createUsageScene('new', 'month'),
  createUsageScene('ended', 'year'),
];
