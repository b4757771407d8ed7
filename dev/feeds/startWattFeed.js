export function startWattFeed() {
  return { stop() {} };
}
