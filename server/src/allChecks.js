import checkBatches from './batches/checks.js';
import checkSettlements from './billingRun/checks.js';
import checkChat from './chat/checks.js';
import checkDevices from './devices/checks.js';
import checkJobs from './jobs/checks.js';
import checkMeters from './metering/checks.js';
import checkPayments from './payments/checks.js';
import checkPrices from './prices/checks.js';
import checkSwitches from './switches/checks.js';

/** Each takes the Context and resolves to the findings that need an operator. */
export const ALL_CHECKS = [
  checkBatches,
  checkSettlements,
  checkChat,
  checkDevices,
  checkJobs,
  checkMeters,
  checkPayments,
  checkPrices,
  checkSwitches,
];
