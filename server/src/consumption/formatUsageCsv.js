import { INTERVALS_PER_HOUR, listBerlinHours } from '@arnika/domain';
import { translateKey } from '../i18n/translateKey.js';

// What a spreadsheet in that language opens without asking.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  de: { delimiter: ';', decimalMark: ',' },
};
const LINE_BREAK = '\r\n';
const MINUTES = ['00', '15', '30', '45'];

/** Writes the whole number units / 10^decimalCount without rounding. */
function formatDecimal(units, decimalCount, decimalMark) {
  if (units === null) {
    return '';
  }
  const digits = String(Math.abs(units)).padStart(decimalCount + 1, '0');
  const sign = units < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -decimalCount)}${decimalMark}${digits.slice(-decimalCount)}`;
}

// Every cell is a time or a number, so none needs quoting.
function formatDay(
  { date, valuesWh, pricesMilliCt },
  { delimiter, decimalMark },
) {
  const lines = [];
  listBerlinHours(date).forEach(({ hour, offset }, hourIndex) => {
    const priceMilliCt = pricesMilliCt[hourIndex] ?? null;
    const priceCt = formatDecimal(priceMilliCt, 3, decimalMark);
    MINUTES.forEach((minute, index) => {
      const valueWh = valuesWh[hourIndex * INTERVALS_PER_HOUR + index];
      const costMicroCt =
        valueWh === null || priceMilliCt === null
          ? null
          : valueWh * priceMilliCt;
      const kwh = formatDecimal(valueWh, 3, decimalMark);
      const costEur = formatDecimal(costMicroCt, 8, decimalMark);
      lines.push(
        `${date}T${hour}:${minute}${offset}${delimiter}${kwh}${delimiter}${priceCt}${delimiter}${costEur}`,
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
