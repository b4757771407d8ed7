import { CATALOG_FORMATS, importCatalog } from './importCatalog.js';

const FILE_FORMATS = [
  '\nThe header says what a file holds. Suppliers are added; the others replace the stored list.',
  ...CATALOG_FORMATS.map(
    ({ label, columnNames }) => `${label}:\n  ${columnNames.join(',')}`,
  ),
].join('\n\n');

export default function addCatalogCommands(program, createAction) {
  program
    .command('catalog')
    .description(
      "store products, perks, solar partners and other suppliers' addresses",
    )
    .command('import')
    .description('import one list; placed orders keep their prices')
    .argument('<file>', 'CSV')
    .option('--allow-empty', 'let a file without rows withdraw the whole list')
    .addHelpText('after', FILE_FORMATS)
    .action(
      createAction(async (context, path, options) => {
        context.print(await importCatalog(context, path, options));
      }),
    );
}
