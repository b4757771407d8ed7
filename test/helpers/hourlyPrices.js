/** The start of an hour, counted from 2024-01-01T00:00Z. */
export function getHour(index) {
  return new Date(Date.UTC(2024, 0, 1, index));
}

/** `{ start, priceCt }` from getHour(0) on. A null price is an unpublished hour. */
export function createHourlyPrices(pricesCt) {
  return pricesCt
    .map((priceCt, index) => ({ start: getHour(index).toISOString(), priceCt }))
    .filter(({ priceCt }) => priceCt !== null);
}
