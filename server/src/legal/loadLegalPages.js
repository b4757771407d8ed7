export function loadLegalPages() {}
