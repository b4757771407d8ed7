export function listRewardEvents() {
  return [];
}
