import addAgentCommands from './agents/commands.js';
import addBankCommands from './bank/commands.js';
import addCatalogCommands from './catalog/commands.js';
import addContractCommands from './contracts/commands.js';
import addDatabaseCommands from './database/commands.js';
import addCheckCommands from './health/commands.js';
import addJobCommands from './jobs/commands.js';
import addConsumptionCommands from './metering/commands.js';
import addMeterCommands from './meters/commands.js';
import addPaymentCommands from './payments/commands.js';
import addPriceCommands from './prices/commands.js';
import addRefundCommands from './refunds/commands.js';
import addSepaCommands from './sepa/commands.js';
import addSwitchCommands from './switches/commands.js';
import addTariffCommands from './tariffs/commands.js';

/** Each adds one feature's commands, given `(program, createAction)`. */
export const ALL_COMMANDS = [
  addAgentCommands,
  addBankCommands,
  addCatalogCommands,
  addContractCommands,
  addDatabaseCommands,
  addCheckCommands,
  addJobCommands,
  addConsumptionCommands,
  addMeterCommands,
  addPaymentCommands,
  addPriceCommands,
  addRefundCommands,
  addSepaCommands,
  addSwitchCommands,
  addTariffCommands,
];
