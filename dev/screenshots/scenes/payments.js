async function openPaymentList({ t, openTab, pressControl }) {
  await openTab('Billing');
  await pressControl('tab', t('billing.tabs.payments'));
}

// No test login pays by card and is owed money.
function stubPendingRefund(page) {
  return page.route('**/payment-alerts', route =>
    route.fulfill({
      json: { overduePayments: [], refundWithoutAccountEur: 64.2 },
    }),
  );
}

export default [
  { name: 'payments-list', login: 'overdue', run: openPaymentList },
  { name: 'payments-list-ended', login: 'ended', run: openPaymentList },
  { name: 'payments-list-empty', login: 'new', run: openPaymentList },
  {
    name: 'payments-receipt',
    login: 'overdue',
    async run(tools) {
      await openPaymentList(tools);
      await tools.pressButton(tools.t('payments.status.failed'));
    },
  },
  {
    name: 'payments-method',
    login: 'standard',
    run: ({ openScreen }) => openScreen('PaymentMethod'),
  },
  {
    name: 'payments-method-overdue',
    login: 'overdue',
    async run({ t, openScreen, pressControl, pressButton, fillField }) {
      await openScreen('PaymentMethod');
      await pressControl('radio', t('payments.fields.type.card'));
      await fillField(t('payments.fields.cardNumber'), '5555555555554444');
      await fillField(t('payments.fields.expiry'), '0121');
      await pressButton('€');
    },
  },
  {
    name: 'payments-refund-account',
    login: 'overdue',
    async run({ t, page, openTab, pressButton, fillField }) {
      await stubPendingRefund(page);
      await openTab('Billing');
      await pressButton(t('payments.refund.action'));
      await fillField(t('payments.fields.iban'), 'DE89370400440532013000');
    },
  },
];
