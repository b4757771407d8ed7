import { join } from 'node:path';
import { importCatalog } from '../../server/src/catalog/importCatalog.js';

const FILE_NAMES = [
  'products.csv',
  'perks.csv',
  'solarPartners.csv',
  'otherSuppliers.csv',
];

export async function seedCatalog(context) {
  for (const fileName of FILE_NAMES) {
    await importCatalog(
      context,
      join(import.meta.dirname, 'catalog', fileName),
    );
  }
}
