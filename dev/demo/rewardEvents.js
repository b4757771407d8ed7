import { addMonths, getMonthStart, getStartDateLimits } from '@arnika/domain';
import { createContract } from '../../server/src/contracts/createContract.js';
import { findOrCreateCustomer } from '../../server/src/customers/queries.js';
import { chooseReward } from '../../server/src/referrals/chooseReward.js';
import { getReferralPage } from '../../server/src/referrals/customerReferrals.js';
import { getCheckout, placeOrder } from '../../server/src/store/checkout.js';
import { setCartQuantity } from '../../server/src/store/queries.js';
import { issueVoucher } from '../../server/src/wallet/vouchers.js';

// The `standard` login refers these, on the 1st of a month counted from the current one.
const REFERRED_CUSTOMERS = [
  { name: 'Nora Albrecht', email: 'nora@example.com', month: -7 },
  { name: 'Emre Kaya', email: 'emre@example.com', month: -3 },
  { name: 'Paula Hartmann', email: 'paula@example.com', month: -2 },
  { name: 'Theo Brandt', email: 'theo@example.com', month: 0 },
];

async function signUpWithCode(
  context,
  { name, email, date, index },
  referralCode,
) {
  const customer = await findOrCreateCustomer(
    context.pool,
    { email, language: 'de' },
    context.clock.now(),
  );
  await createContract(context, {
    customerId: customer.id,
    order: {
      name,
      street: `Oderberger Straße ${index + 11}`,
      postcode: '10435',
      city: 'Berlin',
      meterNumber: `1ESY116052000${index}`,
      meterType: 'standard',
      tariff: 'fixed',
      yearlyKwh: 2400,
      previousSupplier: 'Stadtwerke Berlin',
      startDate: getStartDateLimits(date).earliestDate,
      paymentMethod: {
        type: 'sepa',
        iban: 'DE89370400440532013000',
        accountHolder: name,
      },
      referralCode,
    },
  });
}

async function chooseOpenReward(context, customerId, reward) {
  const { items } = await getReferralPage(context, { customerId });
  const referral = items.find(
    item => item.status === 'successful' && !item.reward,
  );
  await chooseReward(context, { customerId, referralId: referral.id, reward });
}

async function orderWithVoucher(context, customerId) {
  await issueVoucher(context, { customerId, amountEur: 50 });
  await setCartQuantity(context.pool, {
    customerId,
    sku: 'SMART-PLUG',
    quantity: 1,
  });
  const { address, cartFingerprint } = await getCheckout(context, {
    customerId,
  });
  await placeOrder(context, {
    customerId,
    cartFingerprint,
    deliveryAddress: address,
  });
}

/** Leaves the `standard` login with a reward to choose, a balance and an open voucher. */
export function listRewardEvents(today) {
  const getDate = month => addMonths(getMonthStart(today), month);
  const signUpEvents = REFERRED_CUSTOMERS.map(({ month, ...person }, index) => {
    const date = getDate(month);
    return {
      date,
      run: (context, { standard }) =>
        signUpWithCode(
          context,
          { ...person, date, index },
          standard.referralCode,
        ),
    };
  });
  return [
    ...signUpEvents,
    {
      date: getDate(-5),
      run: (context, { standard }) =>
        chooseOpenReward(context, standard.id, 'store'),
    },
    {
      date: getDate(-4),
      run: (context, { standard }) => orderWithVoucher(context, standard.id),
    },
    {
      date: getDate(-1),
      run: (context, { standard }) =>
        chooseOpenReward(context, standard.id, 'invoice'),
    },
    {
      date: today,
      run: (context, { standard }) =>
        issueVoucher(context, { customerId: standard.id, amountEur: 20 }),
    },
  ];
}
