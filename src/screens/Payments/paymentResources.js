import { fetchPaymentAlerts, fetchPaymentMethod } from '../../api/payments';
import { useResource } from '../../stores/useResource';

export function usePaymentMethod() {
  return useResource('paymentMethod', fetchPaymentMethod);
}

export function usePaymentAlerts() {
  return useResource('paymentAlerts', fetchPaymentAlerts);
}
