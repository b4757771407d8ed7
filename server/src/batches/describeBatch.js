import { formatEur } from '@arnika/domain';

export const EXPORT_COMMANDS = {
  debit: 'sepa export',
  refund: 'refunds export',
};

/** "3 debits, €240.00" */
export function describePayments({ kind, paymentCount, totalEur }) {
  const kindLabel = paymentCount === 1 ? kind : `${kind}s`;
  return `${paymentCount} ${kindLabel}, ${formatEur(totalEur, 'en')}`;
}

export function describeBatch(batch) {
  return `${batch.id} (${describePayments(batch)}, for ${batch.executionDate})`;
}

export function describeUnwrittenBatch(batch) {
  const command = `${EXPORT_COMMANDS[batch.kind]} FILE --batch ${batch.id}`;
  return `The export of batch ${describeBatch(batch)} was interrupted: run "${command}"`;
}
