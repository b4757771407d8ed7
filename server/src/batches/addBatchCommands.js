import { describeBatch, describeUnwrittenBatch } from './describeBatch.js';
import { exportBatch } from './exportBatch.js';
import { listLatestBatches } from './queries.js';

/** Adds "export" and "list" for one kind of batch to the command parent. */
export function addBatchCommands(parent, createAction, options) {
  const { description, kind, renderFile, settingKeys } = options;

  async function runExport(context, path, { batch: batchId }) {
    const { batch, unwrittenBatches } = await exportBatch(context, {
      kind,
      renderFile,
      path,
      batchId,
    });
    context.print(
      batch
        ? `Wrote batch ${describeBatch(batch)} to ${path}`
        : `No ${kind}s are pending, so no file was written.`,
    );
    for (const unwrittenBatch of unwrittenBatches) {
      context.print(describeUnwrittenBatch(unwrittenBatch));
    }
  }

  async function runList({ pool, print }) {
    const batches = await listLatestBatches(pool, kind);
    print(
      batches.map(describeBatch).join('\n') ||
        `No ${kind}s have been exported.`,
    );
  }

  parent
    .command('export')
    .description(description)
    .argument('<file>', 'a new file')
    .option('--batch <id>', 'write the lost file of this batch again')
    .action(createAction(runExport, settingKeys));

  parent
    .command('list')
    .description('list the latest exported batches')
    .action(createAction(runList));
}
