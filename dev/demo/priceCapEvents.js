export function listPriceCapEvents() {
  return [];
}
