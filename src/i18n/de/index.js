import chatErrors from '@arnika/domain/locales/de/chat.json';
import commonErrors from '@arnika/domain/locales/de/common.json';
import contractsErrors from '@arnika/domain/locales/de/contracts.json';
import devicesErrors from '@arnika/domain/locales/de/devices.json';
import paymentsErrors from '@arnika/domain/locales/de/payments.json';
import readingsErrors from '@arnika/domain/locales/de/readings.json';
import rewardsErrors from '@arnika/domain/locales/de/rewards.json';
import auth from './auth.json';
import billing from './billing.json';
import chat from './chat.json';
import common from './common.json';
import deposit from './deposit.json';
import devices from './devices.json';
import home from './home.json';
import impact from './impact.json';
import invoices from './invoices.json';
import live from './live.json';
import payments from './payments.json';
import perks from './perks.json';
import priceCap from './priceCap.json';
import prices from './prices.json';
import profile from './profile.json';
import readings from './readings.json';
import referrals from './referrals.json';
import signUp from './signUp.json';
import solar from './solar.json';
import store from './store.json';
import usage from './usage.json';
import wallet from './wallet.json';

export default {
  auth,
  billing,
  chat,
  common,
  deposit,
  devices,
  home,
  impact,
  invoices,
  live,
  payments,
  perks,
  priceCap,
  prices,
  profile,
  readings,
  referrals,
  signUp,
  solar,
  store,
  usage,
  wallet,
  errors: {
    ...chatErrors,
    ...commonErrors,
    ...contractsErrors,
    ...devicesErrors,
    ...paymentsErrors,
    ...readingsErrors,
    ...rewardsErrors,
  },
};
