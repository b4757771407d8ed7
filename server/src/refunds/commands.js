import { addBatchCommands } from '../batches/addBatchCommands.js';
import { renderRefundFile } from './renderRefundFile.js';

export default function addRefundCommands(program, createAction) {
  const refunds = program
    .command('refunds')
    .description('money owed to customers');
  addBatchCommands(refunds, createAction, {
    description: 'write the pending refunds as CSV, and count them as paid',
    kind: 'refund',
    renderFile: renderRefundFile,
    settingKeys: ['secretKey'],
  });
}
