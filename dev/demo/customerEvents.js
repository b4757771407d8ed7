import { addDays, addMonths, getMonthStart } from '@arnika/domain';
import { billContract } from '../../server/src/billingRun/billContract.js';
import { createContract } from '../../server/src/contracts/createContract.js';
import { findOrCreateCustomer } from '../../server/src/customers/queries.js';
import { addCustomerReading } from '../../server/src/readings/customerReadings.js';
import { TEST_LOGINS } from './testLogins.js';

const CARD = {
  type: 'card',
  cardNumber: '4242424242424242',
  expiry: '12/49',
  cvc: '123',
};

// Each month's consumption as a share of the monthly mean, from January on.
const SEASONAL_FACTORS = [
  1.22, 1.09, 1.08, 0.97, 0.91, 0.83, 0.82, 0.85, 0.89, 1.01, 1.1, 1.23,
];

// Months count from the current one. The reading months are inclusive.
const DEMO_CUSTOMERS = {
  standard: {
    order: {
      name: 'Mara Lindner',
      street: 'Kastanienallee 24',
      postcode: '10435',
      city: 'Berlin',
      meterNumber: '1ESY1160412877',
      yearlyKwh: 2800,
    },
    startMonth: -17,
    readings: { lastMonth: 0, firstKwh: 12_480, yearlyKwh: 2960 },
  },
  smart: {
    order: {
      name: 'Jonas Weber',
      street: 'Am Weiher 7',
      postcode: '20255',
      city: 'Hamburg',
      meterNumber: '1EMH0012345678',
      yearlyKwh: 3900,
      meterType: 'smart',
      tariff: 'dynamic',
    },
    startMonth: -15,
  },
  overdue: {
    order: {
      name: 'Selin Aydın',
      street: 'Venloer Straße 118',
      postcode: '50823',
      city: 'Köln',
      meterNumber: '1LOG0065083311',
      yearlyKwh: 1800,
      paymentMethod: CARD,
    },
    startMonth: -5,
    readings: { lastMonth: -2, firstKwh: 30_215, yearlyKwh: 2400 },
  },
  new: {
    order: {
      name: 'Łukasz Öztürk',
      street: 'Karl-Heine-Straße 51',
      postcode: '04229',
      city: 'Leipzig',
      meterNumber: '1ISK0074520963',
      yearlyKwh: 2200,
    },
    startMonth: 2,
  },
  ended: {
    order: {
      name: 'Henrike Vogt',
      street: 'Lindwurmstraße 90',
      postcode: '80337',
      city: 'München',
      meterNumber: '1EBZ0100882140',
      yearlyKwh: 3400,
    },
    startMonth: -8,
    readings: { lastMonth: -2, firstKwh: 5870, yearlyKwh: 3100 },
  },
};

function createSignUpEvent(login, { order, startMonth }, today) {
  const startDate = addMonths(getMonthStart(today), startMonth);
  return {
    date: addDays(
      startDate < today ? startDate : today,
      startMonth > 0 ? -2 : -20,
    ),
    async run(context, customers) {
      const { email } = TEST_LOGINS[login];
      const customer = await findOrCreateCustomer(
        context.pool,
        { email, language: 'en' },
        context.clock.now(),
      );
      const contract = await createContract(context, {
        customerId: customer.id,
        order: {
          meterType: 'standard',
          tariff: 'fixed',
          previousSupplier: `Stadtwerke ${order.city}`,
          paymentMethod: {
            type: 'sepa',
            iban: 'DE89370400440532013000',
            accountHolder: order.name,
          },
          startDate,
          ...order,
        },
      });
      customers[login] = { ...customer, contract };
    },
  };
}

function listReadingEvents(login, { startMonth, readings }, today) {
  const events = [];
  let registerKwh = readings.firstKwh;
  for (let month = startMonth; month <= readings.lastMonth; month++) {
    const readAt = addMonths(getMonthStart(today), month);
    const valueKwh = Math.round(registerKwh);
    events.push({
      date: readAt,
      async run(context, customers) {
        const { id, contract } = customers[login];
        await addCustomerReading(context, { customerId: id, valueKwh, readAt });
        // The day's jobs have run, and a closing reading is settled the same day.
        await billContract(context, { contractId: contract.id });
      },
    });
    registerKwh +=
      (readings.yearlyKwh / 12) *
      SEASONAL_FACTORS[new Date(readAt).getUTCMonth()];
  }
  return events;
}

/** The demo customers' sign-ups and meter readings. */
export function listCustomerEvents(today) {
  return Object.entries(DEMO_CUSTOMERS).flatMap(([login, customer]) => [
    createSignUpEvent(login, customer, today),
    ...(customer.readings ? listReadingEvents(login, customer, today) : []),
  ]);
}
