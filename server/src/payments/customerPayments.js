import { getFailureCause } from '@arnika/domain';
import { NotFoundError } from '../errors.js';
import { createPage } from '../http/paging.js';
import { sumRefundsWithoutAccountEur } from '../refunds/queries.js';
import { findDefaultPaymentMethod } from './paymentMethods.js';
import { listOverduePayments, listPaymentPageRows } from './queries.js';

export function describePayment(payment) {
  const { failureCode } = payment;
  return {
    ...payment,
    failureCause: failureCode && getFailureCause(failureCode),
  };
}

export async function getPaymentPage({ pool }, { customerId, cursor }) {
  const rows = await listPaymentPageRows(pool, customerId, cursor);
  return createPage(rows.map(describePayment), payment => payment.id);
}

export async function getPaymentMethod({ pool }, customerId) {
  const paymentMethod = await findDefaultPaymentMethod(pool, customerId);
  if (!paymentMethod) {
    throw new NotFoundError();
  }
  return paymentMethod;
}

/** The failed payments of overdue invoices, and the total of refunds without an IBAN. */
export async function getPaymentAlerts({ pool }, customerId) {
  const [overduePayments, refundWithoutAccountEur] = await Promise.all([
    listOverduePayments(pool, customerId),
    sumRefundsWithoutAccountEur(pool, customerId),
  ]);
  return {
    overduePayments: overduePayments.map(describePayment),
    refundWithoutAccountEur,
  };
}
