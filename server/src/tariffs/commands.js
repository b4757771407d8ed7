import { importTariffs } from './importTariffs.js';

const FILE_FORMATS = `
A file of tariffs adds to the stored ones. postcodes is 10115, 01* or *:
  postcodes,validFrom,workPriceCt,baseFeeEur,dynamicComponentCt,expectedDynamicPriceCt

A file of cap offers replaces the stored ones:
  priceCapCt,monthlyFeeEur`;

export default function addTariffCommands(program, createAction) {
  program
    .command('tariffs')
    .description('tariffs and price cap offers')
    .command('import')
    .description(
      'import tariffs or cap offers; signed contracts and caps keep their prices',
    )
    .argument('<file>', 'CSV')
    .addHelpText('after', FILE_FORMATS)
    .action(
      createAction(async (context, path) => {
        context.print(await importTariffs(context, path));
      }),
    );
}
