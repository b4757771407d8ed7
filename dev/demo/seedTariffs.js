import { join } from 'node:path';
import { importTariffs } from '../../server/src/tariffs/importTariffs.js';

export async function seedTariffs(context) {
  await importTariffs(context, join(import.meta.dirname, 'tariffs.csv'));
  await importTariffs(context, join(import.meta.dirname, 'priceCapOffers.csv'));
}
