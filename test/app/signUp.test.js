import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEmailAddress } from '../helpers/customerFlows';
import { findEmails } from '../helpers/emails';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from './helpers';
import {
  fillDetails,
  giveConsents,
  openPaymentStep,
  ORDER_BUTTON,
  pressContinue,
  requestCode,
  submitIban,
  submitQuote,
} from './helpers/signUpSteps';

const server = setUpServer({ now: '2023-12-01T09:00:00Z' });

async function openSignUp() {
  const app = await renderApp(server);
  await pressButton('Sign up');
  return app;
}

/** An account without a contract opens on the quote, and has no e-mail step. */
async function openSummaryLoggedIn(options) {
  const customer = await server.logIn();
  const app = await renderApp(server, { customer, ...options });
  await openPaymentStep();
  await submitIban();
  return { app, customer };
}

function getFieldHint(label) {
  return screen.getByLabelText(label).props.accessibilityHint;
}

test('acceptance check 1: signing up for the dynamic tariff gives a pending switch and shows the deposit on Home', async () => {
  const email = createEmailAddress();
  const app = await openSignUp();
  await pressControl('radio', /Smart meter/);
  await pressControl('radio', /Dynamic tariff/);
  await openPaymentStep();
  await submitIban();
  await fillField('6-digit code', await requestCode(server, email));
  await giveConsents();

  await pressButton(ORDER_BUTTON);
  await pressButton('Go to Home');

  // (2,800 kWh × 0.28 € + 12 × 10 €) / 12 = 75.33 €
  expect((await screen.findAllByText(/€76\b/))[0]).toBeVisible();
  expect(app.getScreenName()).toBe('Home');
  const { body } = await (await server.logIn({ email })).get('/home');
  expect(body.contract).toMatchObject({
    status: 'pending_switch',
    meterType: 'smart',
    tariff: 'dynamic',
  });
});

describe('quote', () => {
  test('follows the household size', async () => {
    await openSignUp();
    await fillField('Postcode', '10115');

    await pressControl('radio', '3 people');

    // (3,500 kWh × 0.30 € + 12 × 10 €) / 12 = 97.50 €
    expect(await screen.findByText('€98')).toBeVisible();
  });

  test('refuses 100,001 kWh at its field', async () => {
    await openSignUp();
    await fillField('Yearly usage', '100001');

    await pressContinue();

    expect(getFieldHint('Yearly usage')).toMatch(/between 1 and 100,000/);
  });

  test('refuses the dynamic tariff with a standard meter', async () => {
    await openSignUp();
    await pressControl('radio', /Dynamic tariff/);

    await submitQuote();

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a smart meter/);
  });
});

describe('details and payment', () => {
  test('refuses a start in 13 days', async () => {
    await openSignUp();
    await submitQuote();
    await fillDetails();
    await pressButton('Desired start');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2023-12-14');

    await pressContinue();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /15 December 2023 or later/,
    );
  });

  test('refuses a bad IBAN at its field and keeps it', async () => {
    await openSignUp();
    await openPaymentStep();

    await submitIban('DE88 3704 0044 0532 0130 00');

    expect(getFieldHint('IBAN')).toMatch(/IBAN/);
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue(
      'DE88 3704 0044 0532 0130 00',
    );
  });

  test('leads back to the card number when the order declines the card', async () => {
    await renderApp(server, { customer: await server.logIn() });
    await openPaymentStep();
    await pressControl('radio', 'Card');
    await fillField('Card number', '4242 4242 4242 4242');
    await fillField('Expiry date', '12/49');
    await fillField('Security code', '123');
    await pressContinue();
    await giveConsents();
    await server.api.put('/dev/billing', { outcome: 'fail' });

    await pressButton(ORDER_BUTTON);

    await screen.findByText(/declined/);
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue(
      '4242 4242 4242 4242',
    );
    expect(getFieldHint('Card number')).toMatch(/declined/);
  });
});

test("goes on to the summary through the e-mail's link", async () => {
  const email = createEmailAddress();
  const app = await openSignUp();
  await openPaymentStep();
  await submitIban();
  const code = await requestCode(server, email);

  await app.openLink(`arnika://login?email=${email}&code=${code}`);

  expect(
    await screen.findByText('Kastanienallee 24, 10115 Berlin'),
  ).toBeVisible();
});

describe('summary', () => {
  test('asks for both consents before it orders', async () => {
    await openSummaryLoggedIn();

    await pressButton(ORDER_BUTTON);

    expect(await screen.findAllByText(/need your consent/)).toHaveLength(2);
  });

  test('makes one contract from a double tap', async () => {
    const { customer } = await openSummaryLoggedIn();
    await giveConsents();
    const button = screen.getByRole('button', { name: ORDER_BUTTON });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Welcome to Arnika');
    expect(
      await findEmails(server, customer.email, /order confirmation/),
    ).toHaveLength(1);
  });

  test("orders without the customer's own referral code", async () => {
    const { customer } = await openSummaryLoggedIn();
    await giveConsents();
    await fillField(/Referral code/, customer.referralCode);
    await pressButton(ORDER_BUTTON);
    await screen.findByText(/your own code/);

    await pressButton('Remove the code');
    await pressButton(ORDER_BUTTON);

    expect(await screen.findByText('Welcome to Arnika')).toBeVisible();
  });

  test('fills in the code of a referral link', async () => {
    await openSummaryLoggedIn({
      initialUrl: 'arnika://sign-up?referralCode=K7M4QX2P',
    });

    expect(await screen.findByLabelText(/Referral code/)).toHaveDisplayValue(
      'K7M4QX2P',
    );
  });
});
