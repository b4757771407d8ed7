import { screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer();
let customer;
let newCustomer;

beforeAll(async () => {
  customer = await server.signUp();
  newCustomer = await server.signUp({
    startDate: '2024-03-01',
    isConfirmed: false,
  });
  await server.setClock('2024-02-01T10:00:00Z');
}, 120_000);

async function openInvoiceList(listedCustomer) {
  const app = await renderApp(server, { customer: listedCustomer });
  await pressTab('Billing');
  await pressControl('tab', 'Invoices');
  return app;
}

async function openJanuaryInvoice() {
  const app = await openInvoiceList(customer);
  await pressButton(/January deposit/);
  await screen.findByRole('header', { name: 'January deposit' });
  return app;
}

test('opens an invoice in the web view through a link without the session token', async () => {
  await openJanuaryInvoice();

  const { uri } = (await screen.findByTestId('web-view')).props;

  const { pathname, search } = new URL(uri);
  const { body } = await server.api.get(pathname + search);
  expect(body.toString()).toContain('Invoice RE-000000001');
  expect(uri).not.toContain(customer.token);
});

test('shares the stored PDF', async () => {
  const { items } = (await customer.get('/invoices')).body;
  const { body: pdf } = await customer.get(items.at(-1).pdfPath);
  const { platform } = await openJanuaryInvoice();

  await pressButton('Share the PDF');

  await waitFor(() =>
    expect(platform.shareFile).toHaveBeenCalledWith({
      fileName: 'Arnika-RE-000000001.pdf',
      mimeType: 'application/pdf',
      base64: pdf.toString('base64'),
    }),
  );
});

test("shows an invoice's cached details while offline", async () => {
  const app = await openJanuaryInvoice();
  await pressButton('Back');
  await app.goOffline();

  await pressButton(/January deposit/);

  expect(await screen.findByText('1 month: January 2024')).toBeVisible();
});

test('tells a new customer when the first invoice comes', async () => {
  await openInvoiceList(newCustomer);

  expect(
    await screen.findByText(/first deposit, on 1 March 2024/),
  ).toBeVisible();
});
