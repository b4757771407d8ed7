import {
  INTERVALS_PER_HOUR,
  listBerlinHours,
  MICRO_CT_PER_EUR,
} from '@arnika/domain';
import { translateKey } from '../i18n/translateKey.js';

// What a spreadsheet in that language opens without asking.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  de: { delimiter: ';', decimalMark: ',' },
};
const LINE_BREAK = '\r\n';
const MINUTES = ['00', '15', '30', '45'];

/** Writes the integer units / scale without rounding. scale is a power of ten. */
function formatDecimal(units, scale, decimalMark) {
  if (units === null) {
    return '';
  }
  const magnitude = Math.abs(units);
  const integerPart = Math.floor(magnitude / scale);
  // Adding scale keeps the fraction's leading zeros.
  const fractionPart = String(scale + (magnitude % scale)).slice(1);
  return `${units < 0 ? '-' : ''}${integerPart}${decimalMark}${fractionPart}`;
}

// Every cell is a time or a number, so none needs quoting.
function formatDay(
  { date, valuesWh, pricesMilliCt },
  { delimiter, decimalMark },
) {
  const lines = [];
  listBerlinHours(date).forEach(({ hour, offset }, hourIndex) => {
    const priceMilliCt = pricesMilliCt[hourIndex] ?? null;
    const startPrefix = `${date}T${hour}:`;
    const startSuffix = offset + delimiter;
    const priceCell =
      delimiter + formatDecimal(priceMilliCt, 1000, decimalMark) + delimiter;
    MINUTES.forEach((minute, index) => {
      const valueWh = valuesWh[hourIndex * INTERVALS_PER_HOUR + index];
      const costMicroCt =
        valueWh === null || priceMilliCt === null
          ? null
          : valueWh * priceMilliCt;
      const kwh = formatDecimal(valueWh, 1000, decimalMark);
      const costEur = formatDecimal(costMicroCt, MICRO_CT_PER_EUR, decimalMark);
      lines.push(
        startPrefix + minute + startSuffix + kwh + priceCell + costEur,
      );
    });
  });
  return lines.join(LINE_BREAK);
}

/** One line per quarter hour of stored days. An unknown value is an empty cell. */
export function formatUsageCsv(days, language) {
  const dialect = DIALECTS[language];
  const header = translateKey(language, 'usageExport.columns').join(
    dialect.delimiter,
  );
  return [header, ...days.map(day => formatDay(day, dialect)), ''].join(
    LINE_BREAK,
  );
}
