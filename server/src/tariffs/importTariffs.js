import { readImportFile } from '../imports/importFile.js';
import { parseTariffFile } from './parseTariffFile.js';
import { replacePriceCapOffers, upsertTariffs } from './queries.js';

/** Imports a file of tariffs or of cap offers, and returns a summary for the operator. */
export async function importTariffs({ pool }, path) {
  const { tariffs, offers } = parseTariffFile(await readImportFile(path));
  if (tariffs) {
    const changedCount = await upsertTariffs(pool, tariffs);
    return `Tariffs: ${changedCount} new or changed, ${tariffs.length - changedCount} unchanged.`;
  }
  const { changedCount, withdrawnCount } = await replacePriceCapOffers(
    pool,
    offers,
  );
  return `Cap offers: ${changedCount} new or changed, ${offers.length - changedCount} unchanged, ${withdrawnCount} withdrawn.`;
}
