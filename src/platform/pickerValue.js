// The native pickers exchange Date objects and show them in the phone's time
// zone, so values are converted through local time in both directions.

// No time zone changed its offset on this day, so every time of day exists.
const REFERENCE_DATE = '2020-06-15';

function padNumber(number) {
  return String(number).padStart(2, '0');
}

function toLocalDate(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

/** The Date that a picker shows as value, 'YYYY-MM-DD' or 'HH:mm' by mode. */
export function parsePickerValue(mode, value) {
  return mode === 'date'
    ? toLocalDate(value, '12:00')
    : toLocalDate(REFERENCE_DATE, value);
}

/** The inverse of parsePickerValue. */
export function formatPickerValue(mode, date) {
  if (mode === 'time') {
    return [date.getHours(), date.getMinutes()].map(padNumber).join(':');
  }
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(padNumber)
    .join('-');
}

/** The native picker's range props, covering both boundary days in full. */
export function parsePickerRange({ minimumDate, maximumDate }) {
  return {
    minimumDate: minimumDate ? toLocalDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, '23:59') : undefined,
  };
}

/** The value that a picker shows first: the nearest one within its range. */
export function clampPickerValue({ value, minimumDate, maximumDate }) {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
}
