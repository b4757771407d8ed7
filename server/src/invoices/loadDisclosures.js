export function loadDisclosures() {}
