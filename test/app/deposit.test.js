import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer();

/** The deposit card at a recommendation of 80 €, for a year that will cost 962.30 €. */
async function openDeposit() {
  const customer = await server.signUp({ isConfirmed: false });
  await renderApp(server, { customer });
  await pressTab('Billing');
  return customer;
}

async function moveSlider(amountEur) {
  fireEvent(
    await screen.findByLabelText('Deposit amount'),
    'valueChange',
    amountEur,
  );
}

test('acceptance check 3: the slider stops at 56 € and warns', async () => {
  await openDeposit();

  await moveSlider(50);

  expect(screen.getByLabelText('Deposit amount')).toHaveProp('value', 56);
  expect(
    screen.getByText(
      '€56 is the lowest possible deposit: 30% below our recommendation.',
    ),
  ).toBeVisible();
});

test('warns of a shortfall above 100 € while the slider moves', async () => {
  await openDeposit();

  await moveSlider(70);

  expect(
    screen.getByText('At €70 you would owe about €122 at year-end.'),
  ).toBeVisible();
});

test('offers the deposit that breaks even', async () => {
  await openDeposit();

  await pressControl('radio', 'Break even €81');

  expect(screen.getByText('€10 refund')).toBeVisible();
});

test('saves the chosen deposit from the next debit on', async () => {
  const customer = await openDeposit();
  await moveSlider(95);

  await pressButton('Pay €95 from 1 January');

  await screen.findByText(/^Next deposit: €95/);
  expect((await customer.get('/home')).body.deposit.amountEur).toBe(95);
});
