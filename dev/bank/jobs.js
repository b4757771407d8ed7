import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importStatement } from '../../server/src/bank/importStatement.js';
import { exportBatch } from '../../server/src/batches/exportBatch.js';
import { renderRefundFile } from '../../server/src/refunds/renderRefundFile.js';
import { renderDebitFile } from '../../server/src/sepa/renderDebitFile.js';
import { processDebitFile } from './fakeBank.js';

async function settleDebits(context, directory) {
  const path = join(directory, 'debits.xml');
  const { batch } = await exportBatch(context, {
    kind: 'debit',
    renderFile: renderDebitFile,
    path,
  });
  if (batch) {
    const statementPath = join(directory, 'statement.xml');
    await writeFile(
      statementPath,
      processDebitFile(await readFile(path, 'utf8')),
    );
    await importStatement(context, statementPath);
  }
}

/** Does the operator's banking routine, with a bank that answers at once. */
async function runFakeBank(context) {
  const directory = await mkdtemp(join(tmpdir(), 'arnika-bank-'));
  try {
    await settleDebits(context, directory);
    await exportBatch(context, {
      kind: 'refund',
      renderFile: renderRefundFile,
      path: join(directory, 'refunds.csv'),
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}

export default [{ name: 'runFakeBank', cron: '* * * * *', run: runFakeBank }];
