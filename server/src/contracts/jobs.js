import { sendOrderEmail } from './orderEmail.js';
import { activateContracts, endContracts } from './statusChanges.js';

export default [
  { name: 'sendOrderEmail', run: sendOrderEmail },
  // Each minute, because an operator can confirm a switch after its start date.
  { name: 'activateContracts', cron: '* * * * *', run: activateContracts },
  { name: 'endContracts', cron: '0 * * * *', run: endContracts },
];
