import { formatEur } from '@arnika/domain';
import { describeBatch } from '../batches/describeBatch.js';
import { importStatement } from './importStatement.js';

function describeUnmatched(entry) {
  const isCredit = entry.direction === 'CRDT';
  const parts = [
    entry.bookingDate?.slice(0, 10),
    `${isCredit ? '+' : '-'}${entry.amount} ${entry.currency ?? ''}`.trim(),
    entry.endToEndId ?? entry.paymentInformationId,
    entry.returnReason && `return ${entry.returnReason}`,
    entry.debtorName && `debtor ${entry.debtorName}`,
    entry.creditorName && `creditor ${entry.creditorName}`,
    entry.description,
  ];
  // Anyone who transfers money writes these texts, and a terminal obeys control characters.
  return parts
    .filter(Boolean)
    .join(' | ')
    .replace(/\p{Cc}+/gu, ' ');
}

async function runImport(context, path) {
  const report = await importStatement(context, path);
  for (const entry of report.unmatched) {
    context.print(`Unmatched: ${describeUnmatched(entry)}`);
  }
  for (const { batch, bookedEur } of report.differingBatches) {
    context.print(
      `Warning: the bank booked ${formatEur(bookedEur, 'en')} for batch ${describeBatch(batch)}`,
    );
  }
  const counts = [
    `${report.succeededCount} paid`,
    `${report.returnedCount} returned`,
    `${report.unchangedCount} already recorded`,
    `${report.unbookedCount} not booked yet`,
    `${report.unmatched.length} unmatched`,
  ];
  context.print(`Imported ${path}: ${counts.join(', ')}.`);
}

export default function addBankCommands(program, createAction) {
  program
    .command('bank')
    .description("statements of the supplier's account")
    .command('import')
    .description('record booked and returned payments from a statement')
    .argument('<file>', 'camt.053 or camt.054, up to 500 MB')
    .action(createAction(runImport));
}
