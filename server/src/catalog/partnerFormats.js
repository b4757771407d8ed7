import { MAX_DETAIL_LENGTH } from '@arnika/domain';
import { CellError } from '../imports/parseCsvTable.js';
import { parseDateCell } from '../imports/parseTimeColumn.js';
import { saveOtherSuppliers } from '../switches/otherSuppliers.js';
import {
  parseCategoryCell,
  parseEmailCell,
  parseIdCell,
  parseLocalizedCells,
  parseTextCell,
} from './parseCells.js';
import {
  deleteOtherPerks,
  unlistOtherSolarPartners,
  upsertPerks,
  upsertSolarPartners,
} from './queries.js';

const PERK_CATEGORIES = ['mobility', 'food', 'home', 'leisure', 'other'];

function parsePerkRow(row, index) {
  return {
    id: parseIdCell(row, 'id'),
    sortIndex: index,
    partner: parseTextCell(row, 'partner', MAX_DETAIL_LENGTH),
    category: parseCategoryCell(row, PERK_CATEGORIES),
    code: parseTextCell(row, 'code', 40),
    validUntil: parseDateCell(row, 'validUntil'),
    title: parseLocalizedCells(row, 'title', 80),
    description: parseLocalizedCells(row, 'description', 500),
  };
}

// A prefix needs its asterisk, because a spreadsheet saves 01067 as 1067.
function parseRegionsCell(row) {
  const patterns = row.regions.split(/[\s,;]+/);
  if (!patterns.every(pattern => /^(\d{5}|\d{0,5}\*)$/.test(pattern))) {
    throw new CellError(
      row,
      'regions',
      'is not a list of postcodes, prefixes like 01* or * for all',
    );
  }
  return patterns.map(pattern => pattern.replace('*', ''));
}

function parseSupplierRow(row) {
  return {
    name: parseTextCell(row, 'name', MAX_DETAIL_LENGTH),
    email: parseEmailCell(row),
  };
}

function parseSolarPartnerRow(row, index) {
  return {
    id: parseIdCell(row, 'id'),
    sortIndex: index,
    name: parseTextCell(row, 'name', MAX_DETAIL_LENGTH),
    email: parseEmailCell(row),
    regions: parseRegionsCell(row),
    description: parseLocalizedCells(row, 'description', 500),
  };
}

export const PERK_FORMAT = {
  label: 'Perks',
  columnNames: [
    'id',
    'partner',
    'category',
    'code',
    'validUntil',
    'titleEn',
    'titleDe',
    'descriptionEn',
    'descriptionDe',
  ],
  parseRows: rows => rows.map(parsePerkRow),
  saveEntries: upsertPerks,
  withdrawOthers: deleteOtherPerks,
};

export const SOLAR_PARTNER_FORMAT = {
  label: 'Solar partners',
  columnNames: [
    'id',
    'name',
    'email',
    'regions',
    'descriptionEn',
    'descriptionDe',
  ],
  parseRows: rows => rows.map(parseSolarPartnerRow),
  saveEntries: upsertSolarPartners,
  withdrawOthers: unlistOtherSolarPartners,
};

export const SUPPLIER_FORMAT = {
  label: 'Other suppliers',
  columnNames: ['name', 'email'],
  parseRows: rows => rows.map(parseSupplierRow),
  saveEntries: saveOtherSuppliers,
};
