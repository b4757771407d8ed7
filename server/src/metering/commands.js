import { INTERVAL_MS } from '@arnika/domain';
import { parseArgument } from '../cli/parseArgument.js';
import { OperatorError } from '../errors.js';
import { translateKey } from '../i18n/translateKey.js';
import { readImportFile } from '../imports/importFile.js';
import { meterNumberSchema } from './batches.js';
import { parseConsumptionFile } from './parseConsumptionFile.js';
import { saveIntervals } from './saveIntervals.js';

function parseMeterNumber(value) {
  return parseArgument(meterNumberSchema, value, 'a meter number');
}

async function saveSeries(context, series, meterNumber) {
  try {
    return await saveIntervals(
      context,
      series.map(item => ({ ...item, meterNumber })),
    );
  } catch (error) {
    if (error.code !== 'METER_UNKNOWN') {
      throw error;
    }
    throw new OperatorError(
      `--meter: ${translateKey('en', 'errors.METER_UNKNOWN', error.values)}`,
    );
  }
}

function countGapIntervals(series, intervalCount) {
  const { start, valuesWh } = series.at(-1);
  return (
    (start - series[0].start) / INTERVAL_MS + valuesWh.length - intervalCount
  );
}

async function importConsumption(context, path, { meter }) {
  const { print, printProgress } = context;
  printProgress(`Reading ${path}...`);
  const series = parseConsumptionFile(await readImportFile(path));
  const valuesWh = series.flatMap(item => item.valuesWh);
  const totalKwh = valuesWh.reduce((sum, valueWh) => sum + valueWh) / 1000;

  printProgress(`Saving ${valuesWh.length} intervals...`);
  const result = await saveSeries(context, series, meter);
  print(
    `Read ${valuesWh.length} intervals from ${series[0].start.toISOString()} on, ${totalKwh} kWh, for meter ${meter}.`,
  );
  print(
    `Intervals: ${result.newCount} new, ${result.correctedCount} corrected, ${result.unchangedCount} unchanged.`,
  );
  if (series.length > 1) {
    print(
      `Quarter hours missing within the file: ${countGapIntervals(series, valuesWh.length)}.`,
    );
  }
  if (result.settledCount > 0) {
    print(
      `Not imported, because their days are settled: ${result.settledCount}.`,
    );
  }
  if (result.outsideSupplyCount > 0) {
    print(
      `Not imported, because they are outside the supply period: ${result.outsideSupplyCount}.`,
    );
  }
}

export default function addConsumptionCommands(program, createAction) {
  program
    .command('consumption')
    .description('smart-meter data')
    .command('import')
    .description("import one meter's quarter hours")
    .argument('<file>', 'CSV (start,kwh)')
    .requiredOption('--meter <number>', 'the meter number', parseMeterNumber)
    .action(createAction(importConsumption));
}
