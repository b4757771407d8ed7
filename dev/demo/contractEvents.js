export function listContractEvents() {
  return [];
}
