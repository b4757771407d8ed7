import { client } from './client';

/** The published hours of today and tomorrow. */
export function fetchPrices() {
  return client.get('/prices');
}

export function fetchPriceCap() {
  return client.get('/price-cap');
}

/** Orders a cap, or removes it if priceCapCt is null. Resolves like fetchPriceCap. */
export function savePriceCap(priceCapCt) {
  return client.put('/price-cap', { priceCapCt });
}
