import { INTERVAL_MS, listBerlinInstants } from '@arnika/domain';
import { dateSchema } from '../http/schemas.js';
import { CellError } from './parseCsvTable.js';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

// 01/02/2024 is missing on purpose: it is January or February by country.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4}|\d{2})$/,
  /^(?<monthName>[a-z]{3})[a-z]* (?<day>\d{1,2}),? (?<year>\d{4})$/,
  /^(?<day>\d{1,2})[ -](?<monthName>[a-z]{3})[a-z]*[ -](?<year>\d{4})$/,
];

const TIMESTAMP_PATTERN =
  /^(?<dateText>.{6,20}?)(?:t|,? )(?<hour>\d{1,2}):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:\.\d+)?))? ?(?<meridiem>am|pm)? ?(?<offset>z|utc|[+-]\d\d(?::?\d\d)?)?$/;

function normalizeText(text) {
  return text.toLowerCase().replace(/\s+/g, ' ');
}

function parseDateText(text) {
  const pattern = DATE_PATTERNS.find(candidate => candidate.test(text));
  if (!pattern) {
    return null;
  }
  const { year, month, monthName, day } = pattern.exec(text).groups;
  const monthText = month ?? String(MONTH_NAMES.indexOf(monthName) + 1);
  const date = `${year.padStart(4, '20')}-${monthText.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? null;
}

function formatTime({ hour, minute, meridiem }) {
  const hourOfDay = meridiem
    ? (hour % 12) + (meridiem === 'pm' ? 12 : 0)
    : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

function formatOffset(offset) {
  return /\d/.test(offset) ? offset.replace(':', '').padEnd(5, '0') : 'Z';
}

/** The instants, in ms, that a cell can mean: two in Berlin's repeated hour. */
function listCandidateInstants(row, columnName) {
  const parts = TIMESTAMP_PATTERN.exec(normalizeText(row[columnName]))?.groups;
  const date = parts && parseDateText(parts.dateText);
  const instantMs =
    date &&
    Date.parse(`${date}T${formatTime(parts)}${formatOffset(parts.offset)}`);
  if (!instantMs) {
    throw new CellError(
      row,
      columnName,
      'is not a time like 2024-03-31T12:15:00Z or 31.03.2024 14:15',
    );
  }
  if (instantMs % INTERVAL_MS !== 0 || parts.second > 0) {
    throw new CellError(row, columnName, 'is not aligned to a quarter hour');
  }
  return parts.offset
    ? [instantMs]
    : listBerlinInstants(date, formatTime(parts));
}

/**
 * The quarter-hour starts in one column of rows, in ms since the epoch. A time
 * without an offset is Berlin time. When the clocks go back, such a time occurs
 * twice, and the order of the rows tells the two apart.
 */
export function parseStartColumn(rows, columnName) {
  const candidatesByRow = rows.map(row =>
    listCandidateInstants(row, columnName),
  );
  const firstCandidates = candidatesByRow.map(candidates => candidates[0]);
  const isDescending = firstCandidates[0] > firstCandidates.at(-1);

  return candidatesByRow.map((candidates, index) => {
    if (candidates.length === 0) {
      throw new CellError(
        rows[index],
        columnName,
        'does not exist in Berlin, where the clocks skip that hour',
      );
    }
    if (candidates.length === 1) {
      return candidates[0];
    }
    const firstIndex = firstCandidates.indexOf(candidates[0]);
    if (firstIndex === firstCandidates.lastIndexOf(candidates[0])) {
      throw new CellError(
        rows[index],
        columnName,
        'occurs twice in Berlin but once in the file; add its UTC offset',
      );
    }
    const isSummerTime = (index === firstIndex) !== isDescending;
    return candidates[isSummerTime ? 0 : 1];
  });
}

/** The date in a cell, as 'YYYY-MM-DD'. */
export function parseDateCell(row, columnName) {
  const date = parseDateText(
    normalizeText(row[columnName]).replace(/[t ]0?0:00(:00)?$/, ''),
  );
  if (!date) {
    throw new CellError(
      row,
      columnName,
      'is not a date like 2024-03-31 or 31.03.2024',
    );
  }
  return date;
}
