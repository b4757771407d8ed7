import { findCustomer } from '../customers/queries.js';
import { sendEmail } from '../email/sendEmail.js';
import { enqueueJob } from '../jobs/queue.js';
import { findOtherSupplier } from './otherSuppliers.js';

/**
 * Queues a notice to the contract's previous supplier. kind is 'cancellation',
 * 'startPostponed' or 'switchStopped'.
 */
export async function enqueueSupplierNotice(db, contract, kind) {
  const customer = await findCustomer(db, contract.customerId);
  await enqueueJob(db, 'sendSupplierNotice', {
    kind,
    values: { ...contract, customerName: customer.name },
  });
}

/** The job behind enqueueSupplierNotice. The operator forwards a notice to an unknown supplier. */
export async function sendSupplierNotice(context, { kind, values }) {
  const supplier = await findOtherSupplier(
    context.pool,
    values.previousSupplier,
  );
  await sendEmail(context, {
    to: supplier?.email ?? context.config.supplier.company.operationsEmail,
    language: 'de',
    template: `switches.supplierNotice.${kind}`,
    values,
    noteKeys: supplier ? [] : ['switches.forwardingNote'],
  });
}
