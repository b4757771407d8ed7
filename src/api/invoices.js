import { client } from './client';

export function fetchInvoices(cursor) {
  return client.get('/invoices', { params: { cursor } });
}

export function fetchInvoice(invoiceId) {
  return client.get(`/invoices/${invoiceId}`);
}

export function createViewerLink(invoiceId) {
  return client.post(`/invoices/${invoiceId}/viewer-link`, {});
}
