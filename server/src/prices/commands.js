import { readImportFile } from '../imports/importFile.js';
import { parsePriceFile } from './parsePriceFile.js';
import { savePrices } from './savePrices.js';

function describeHours(hourlyPrices) {
  const prices = hourlyPrices.map(hour => hour.wholesaleEurMwh);
  const meanEurMwh = prices.reduce((sum, price) => sum + price) / prices.length;
  const negativeCount = prices.filter(price => price < 0).length;
  const firstStart = hourlyPrices[0].start.toISOString();
  const lastStart = hourlyPrices.at(-1).start.toISOString();
  const unit = prices.length === 1 ? 'hour' : 'hours';
  return `${prices.length} ${unit} from ${firstStart} to ${lastStart}, mean ${meanEurMwh.toFixed(2)} €/MWh, ${negativeCount} negative`;
}

async function importPrices(context, path) {
  context.printProgress(`Reading ${path}...`);
  const hourlyPrices = parsePriceFile(await readImportFile(path));
  context.printProgress(`Saving ${hourlyPrices.length} hours...`);
  const result = await savePrices(context, hourlyPrices);
  context.print(`Imported ${describeHours(hourlyPrices)}.`);
  context.print(
    `Hours: ${result.newCount} new, ${result.changedCount} changed, ${result.unchangedCount} unchanged.`,
  );
  context.print(`Consumption days repriced: ${result.repricedDayCount}.`);
}

export default function addPriceCommands(program, createAction) {
  program
    .command('prices')
    .description('day-ahead prices of the bidding zone DE-LU')
    .command('import')
    .description('import hourly or quarter-hourly prices')
    .argument(
      '<file>',
      'CSV (start,wholesaleEurMwh,co2gPerKwh), a SMARD export or ENTSO-E A44 XML',
    )
    .action(createAction(importPrices));
}
