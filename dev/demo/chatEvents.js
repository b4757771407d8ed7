export function listChatEvents() {
  return [];
}
