import { randomInt } from 'node:crypto';
import { createEmailAddress } from '../../../test/helpers/customerFlows.js';

function openQuote({ t, pressButton }) {
  return pressButton(t('auth.signUp'));
}

async function fillQuote(tools) {
  const { t, page, fillField, pressControl } = tools;
  await openQuote(tools);
  await fillField(t('signUp.quote.postcode'), '50823');
  await pressControl('radio', t('signUp.quote.people', { count: 3 }));
  await pressControl('radio', t('signUp.options.smart.caption'));
  await pressControl('radio', t('signUp.options.dynamic.title'));
  await page.getByText(t('signUp.monthlyDeposit')).waitFor();
}

async function fillDetails(tools) {
  const { t, fillField, pressButton } = tools;
  await fillQuote(tools);
  await pressButton(t('common.continue'));
  await fillField(t('signUp.details.name'), 'Paula Brandt');
  await fillField(t('signUp.details.street'), 'Körnerstraße 31');
  await fillField(t('signUp.details.city'), 'Köln');
  await fillField(
    t('signUp.details.meterNumber'),
    `1EMH00${randomInt(1e7, 1e8)}`,
  );
  await fillField(t('signUp.details.previousSupplier'), 'Stadtwerke');
}

async function fillPayment(tools) {
  const { t, fillField, pressButton } = tools;
  await fillDetails(tools);
  await fillField(t('signUp.details.previousSupplier'), 'Stadtwerke Köln');
  await pressButton(t('common.continue'));
  await fillField(t('payments.fields.iban'), 'DE89370400440532013000');
}

async function openEmailStep(tools) {
  await fillPayment(tools);
  await tools.pressButton(tools.t('common.continue'));
}

async function requestCode(tools, email = createEmailAddress()) {
  await openEmailStep(tools);
  await tools.fillField(tools.t('auth.email.label'), email);
  await tools.pressButton(tools.t('auth.email.submit'));
  await tools.page.getByText(tools.t('auth.code.title')).waitFor();
}

async function openSummary(tools) {
  const email = createEmailAddress();
  await requestCode(tools, email);
  await tools.fillField(
    tools.t('common.code.label'),
    await tools.server.getLoginCode(email),
  );
}

async function placeOrder(tools) {
  await openSummary(tools);
  await tools.page.getByRole('checkbox').first().click();
  await tools.page.getByRole('checkbox').last().click();
  await tools.pressButton(tools.t('signUp.summary.order'));
}

export default [
  { name: 'signUp-1-start', run: openQuote },
  { name: 'signUp-2-quote', run: fillQuote },
  { name: 'signUp-3-details', run: fillDetails },
  { name: 'signUp-4-payment', run: fillPayment },
  { name: 'signUp-5-email', run: openEmailStep },
  { name: 'signUp-6-code', run: requestCode },
  { name: 'signUp-7-summary', run: openSummary },
  { name: 'signUp-8-success', run: placeOrder },
  {
    name: 'signUp-missing-consent',
    async run(tools) {
      await openSummary(tools);
      await tools.pressButton(tools.t('signUp.summary.order'));
    },
  },
  {
    name: 'signUp-invalid-quote',
    async run(tools) {
      const { t, fillField, pressControl, pressButton } = tools;
      await openQuote(tools);
      await fillField(t('signUp.quote.yearlyKwh'), '100001');
      await pressControl('radio', t('signUp.options.dynamic.title'));
      await pressButton(t('common.continue'));
    },
  },
];
