import { join } from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../config/readJsonFile.js';

/** The energy sources of EnWG §42 (1), in the order of the chart. */
export const ENERGY_SOURCES = [
  'subsidizedRenewables',
  'certifiedRenewables',
  'naturalGas',
  'coal',
  'otherFossil',
  'nuclear',
];

const requiredText = z.string().trim().min(1);
const quantity = z.number().nonnegative();

const leviesSchema = z.object({
  validFrom: z.iso.date(),
  electricityTaxCt: quantity,
  chpLevyCt: quantity,
  offshoreLevyCt: quantity,
  gridUseSurchargeCt: quantity,
});

const gridAreaSchema = z.object({
  postcodePrefix: z.string().regex(/^\d{0,5}$/),
  validFrom: z.iso.date(),
  gridOperator: requiredText,
  gridOperatorCode: requiredText,
  meteringOperator: requiredText,
  concessionFeeCt: quantity,
  gridFeeCt: quantity,
  yearlyGridFeeEur: quantity,
  yearlyMeteringFeeEur: z.object({ standard: quantity, smart: quantity }),
});

function isTotal100Pct(sharesPct) {
  const totalPct = Object.values(sharesPct).reduce((sum, pct) => sum + pct, 0);
  return Math.round(totalPct) === 100;
}

const fuelMixSchema = z.object({
  sharesPct: z
    .record(z.enum(ENERGY_SOURCES), quantity)
    .refine(isTotal100Pct, 'The shares must add up to 100'),
  co2gPerKwh: quantity,
  radioactiveWasteGPerKwh: quantity,
});

const contactSchema = z.object({
  name: requiredText,
  address: requiredText,
  phone: requiredText,
  email: z.email(),
  website: requiredText,
});

const disclosuresSchema = z.object({
  levies: z.array(leviesSchema).min(1),
  gridAreas: z.array(gridAreaSchema).min(1),
  comparableHouseholds: z
    .array(
      z.object({
        personCount: z.int().positive(),
        yearlyKwh: z.number().positive(),
      }),
    )
    .min(1)
    .max(6),
  fuelMix: z.object({
    year: z.int(),
    supplier: fuelMixSchema,
    germany: fuelMixSchema,
    originCountries: z.object({ en: requiredText, de: requiredText }),
  }),
  arbitrationBoard: contactSchema,
  consumerService: contactSchema,
});

/** Reads what EnWG §40 and §42 have a settlement disclose. */
export function loadDisclosures(directory) {
  return readJsonFile(join(directory, 'disclosures.json'), disclosuresSchema);
}
