export const AGENTS_ROOM = 'agents';
export const CUSTOMERS_ROOM = 'customers';

export function getCustomerRoom(customerId) {
  return `customer:${customerId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}
