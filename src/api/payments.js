import { client } from './client';

export function fetchPayments(cursor) {
  return client.get('/payments', { params: { cursor } });
}

export function fetchPaymentAlerts() {
  return client.get('/payment-alerts');
}

export function fetchPaymentMethod() {
  return client.get('/payment-method');
}

export function savePaymentMethod(details) {
  return client.put('/payment-method', details);
}

export function payInvoice(invoiceId) {
  return client.post(`/invoices/${invoiceId}/payment`, {});
}

export function saveRefundAccount(account) {
  return client.put('/refund-account', account);
}
