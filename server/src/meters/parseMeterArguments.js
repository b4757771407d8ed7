import {
  METER_TYPES,
  normalizeMeterNumber,
  parseDecimalInput,
  validateMeterNumber,
  validateReadingValue,
} from '@arnika/domain';
import { z } from 'zod';
import { parseArgument } from '../cli/parseArgument.js';
import { OperatorError } from '../errors.js';

/** Accepts English and German notation, unless the two read value differently. */
export function parseKwhArgument(value) {
  const valueKwh = parseDecimalInput(value, 'en');
  if (valueKwh === null || validateReadingValue(valueKwh)) {
    throw new OperatorError(
      `"${value}" is not a meter reading in kWh with at most three decimals`,
    );
  }
  if (valueKwh !== parseDecimalInput(value, 'de')) {
    throw new OperatorError(
      `"${value}" is ambiguous: write ${value.replace(/[.,]/, '')} for whole kWh, or ${value}0 for decimals`,
    );
  }
  return valueKwh;
}

export function parseMeterNumberArgument(value) {
  if (validateMeterNumber(value)) {
    throw new OperatorError(`"${value}" is not a meter number`);
  }
  return normalizeMeterNumber(value);
}

export function parseMeterTypeArgument(value) {
  return parseArgument(
    z.enum(METER_TYPES),
    value.toLowerCase(),
    METER_TYPES.join(' or '),
  );
}
