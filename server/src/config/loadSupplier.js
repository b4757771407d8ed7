import { join } from 'node:path';
import { normalizeIban, validateIban } from '@arnika/domain';
import { z } from 'zod';
import { loadDisclosures } from '../invoices/loadDisclosures.js';
import { loadLegalPages } from '../legal/loadLegalPages.js';
import { readJsonFile } from './readJsonFile.js';

const requiredText = z.string().trim().min(1);

const companySchema = z.object({
  name: requiredText,
  street: requiredText,
  postcode: requiredText,
  city: requiredText,
  phone: requiredText,
  managingDirectors: requiredText,
  commercialRegister: requiredText,
  vatId: requiredText,
  iban: z
    .string()
    .overwrite(normalizeIban)
    .refine(iban => validateIban(iban) === null, 'Invalid IBAN'),
  bic: z.string().regex(/^[A-Z0-9]{8}([A-Z0-9]{3})?$/),
  creditorId: z.string().regex(/^[A-Z]{2}\d{2}[A-Z0-9]{4,31}$/),
  serviceEmail: z.email(),
  operationsEmail: z.email(),
  fulfilmentEmail: z.email(),
});

/** Reads the operator's data about the supplier from SUPPLIER_DIRECTORY. */
export function loadSupplier(directory) {
  return {
    company: readJsonFile(join(directory, 'company.json'), companySchema),
    disclosures: loadDisclosures(directory),
    legalPages: loadLegalPages(directory),
  };
}
