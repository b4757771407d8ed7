import { fetchInvoices } from '../../api/invoices';
import { usePagedResource } from '../../stores/usePagedResource';

/** The customer's invoices, newest first, with their `creditEur`. */
export function useInvoices() {
  return usePagedResource('invoices', fetchInvoices);
}
