import { randomBytes } from 'node:crypto';
import { createApiClient, requireSuccess } from './apiClient.js';

/** The default time of a test server, and the default start of supply. */
export const SIGN_UP_TIME = '2023-12-01T09:00:00Z';
const START_DATE = '2024-01-01';

export const SEPA_DETAILS = {
  type: 'sepa',
  iban: 'DE89370400440532013000',
  accountHolder: 'Mara Lindner',
};
export const CARD_DETAILS = {
  type: 'card',
  cardNumber: '4242424242424242',
  expiry: '12/49',
  cvc: '123',
};

export function createEmailAddress() {
  return `customer-${randomBytes(5).toString('hex')}@example.com`;
}

/** The body of POST /contracts: 2,800 kWh on the fixed tariff, quoted at 80 €. */
export function createOrder(overrides) {
  return {
    postcode: '10115',
    yearlyKwh: 2800,
    meterType: 'standard',
    tariff: 'fixed',
    name: 'Mara Lindner',
    street: 'Kastanienallee 24',
    city: 'Berlin',
    meterNumber: `1ESY${randomBytes(5).toString('hex').toUpperCase()}`,
    previousSupplier: 'Stadtwerke Berlin',
    startDate: START_DATE,
    paymentMethod: SEPA_DETAILS,
    ...overrides,
  };
}

/** The steps that tests share, on a server with the /dev controls. */
export function createCustomerFlows({ url, runCli }) {
  const api = createApiClient(url);

  async function listEmails(to) {
    const { items } = await requireSuccess(
      api.get(`/dev/emails?to=${encodeURIComponent(to)}`),
    );
    return items;
  }

  async function getLoginCode(email) {
    const subjects = (await listEmails(email)).map(({ subject }) => subject);
    return /\b\d{6}\b/.exec(subjects.join('\n'))?.[0];
  }

  /** An API client with the customer's `token`, `id`, `email` and `referralCode`. */
  async function logIn({ email = createEmailAddress(), language } = {}) {
    await requireSuccess(api.post('/auth/request', { email, language }));
    const code = await getLoginCode(email);
    const { token, customer } = await requireSuccess(
      api.post('/auth/verify', { email, code }),
    );
    return { ...createApiClient(url, token), ...customer, token };
  }

  /** Like logIn, with a `contract` whose switch is confirmed unless isConfirmed is false. */
  async function signUp({
    email,
    language,
    isConfirmed = true,
    ...order
  } = {}) {
    const customer = await logIn({ email, language });
    const contract = await requireSuccess(
      customer.post('/contracts', createOrder(order)),
    );
    if (isConfirmed) {
      await runCli('switches', 'confirm', contract.id);
    }
    return { ...customer, contract };
  }

  return { api, listEmails, getLoginCode, logIn, signUp };
}

/** Enters readings given as `{ 'YYYY-MM-DD': valueKwh }`. */
export async function addReadings(customer, valuesByDate) {
  for (const [readAt, valueKwh] of Object.entries(valuesByDate)) {
    await requireSuccess(customer.post('/readings', { readAt, valueKwh }));
  }
}
