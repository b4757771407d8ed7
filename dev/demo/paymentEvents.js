export function listPaymentEvents() {
  return [];
}
