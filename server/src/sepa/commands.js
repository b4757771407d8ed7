import { addBatchCommands } from '../batches/addBatchCommands.js';
import { renderDebitFile } from './renderDebitFile.js';

export default function addSepaCommands(program, createAction) {
  const sepa = program.command('sepa').description('SEPA direct debits');
  addBatchCommands(sepa, createAction, {
    description: 'write the pending debits as pain.008.001.08',
    kind: 'debit',
    renderFile: renderDebitFile,
    settingKeys: ['secretKey', 'supplier'],
  });
}
