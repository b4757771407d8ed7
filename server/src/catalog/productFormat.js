import { PRODUCT_CATEGORIES } from '@arnika/domain';
import { parseNumberColumn } from '../imports/parseNumberColumn.js';
import {
  parseCategoryCell,
  parseIdCell,
  parseLocalizedCells,
} from './parseCells.js';
import { deleteOtherProducts, upsertProducts } from './queries.js';
import { readArtwork } from './readArtwork.js';

const PRICE_LIMITS = { minimum: 0.01, maximum: 50_000, decimalCount: 2 };
const DELIVERY_LIMITS = { minimum: 1, maximum: 365, decimalCount: 0 };
const PROGRESS_ROW_COUNT = 100;

async function parseProductRows(rows, { directory, printProgress }) {
  const priceRows = rows.map(({ line, priceEur }) => ({
    line,
    priceEur: priceEur.replace('€', '').trim(),
  }));
  const pricesEur = parseNumberColumn(priceRows, 'priceEur', PRICE_LIMITS);
  const dayCounts = parseNumberColumn(
    rows,
    'deliveryDayCount',
    DELIVERY_LIMITS,
  );
  const products = [];
  for (const [index, row] of rows.entries()) {
    products.push({
      sku: parseIdCell(row, 'sku'),
      sortIndex: index,
      category: parseCategoryCell(row, PRODUCT_CATEGORIES),
      name: parseLocalizedCells(row, 'name', 80),
      summary: parseLocalizedCells(row, 'summary', 120),
      description: parseLocalizedCells(row, 'description', 2000),
      features: parseLocalizedCells(row, 'features', 1000),
      priceEur: pricesEur[index],
      deliveryDayCount: dayCounts[index],
      artwork: await readArtwork(row, directory),
    });
    if (products.length % PROGRESS_ROW_COUNT === 0) {
      printProgress?.(`Read ${products.length} of ${rows.length} products`);
    }
  }
  return products;
}

/** @type {import('./importCatalog.js').CatalogFormat} */
export const PRODUCT_FORMAT = {
  label: 'Products',
  columnNames: [
    'sku',
    'category',
    'priceEur',
    'deliveryDayCount',
    'artwork',
    'nameEn',
    'nameDe',
    'summaryEn',
    'summaryDe',
    'descriptionEn',
    'descriptionDe',
    'featuresEn',
    'featuresDe',
  ],
  parseRows: parseProductRows,
  saveEntries: upsertProducts,
  withdrawOthers: deleteOtherProducts,
};
