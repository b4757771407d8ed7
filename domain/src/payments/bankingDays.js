import { addDays } from '../time/calendar.js';

const SUNDAY = 0;
const SATURDAY = 6;
const FIXED_CLOSING_DAYS = ['01-01', '05-01', '12-25', '12-26'];

// Gauss's Easter formula in Lichtenberg's form.
function getEasterSunday(year) {
  const century = Math.floor(year / 100);
  const solarShift = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarShift - Math.floor((8 * century + 13) / 25);
  const lunarYear = year % 19;
  const moonOffset = (19 * lunarYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(lunarYear / 11)) / 29);
  const fullMoonDate = addDays(`${year}-03-21`, moonOffset - correction);
  return addDays(fullMoonDate, 7 - new Date(fullMoonDate).getUTCDay());
}

/** Whether TARGET, which settles SEPA payments, is open on date. */
function isBankingDay(date) {
  const easterSunday = getEasterSunday(Number(date.slice(0, 4)));
  const goodFriday = addDays(easterSunday, -2);
  const easterMonday = addDays(easterSunday, 1);
  return (
    ![SATURDAY, SUNDAY].includes(new Date(date).getUTCDay()) &&
    ![goodFriday, easterMonday].includes(date) &&
    !FIXED_CLOSING_DAYS.includes(date.slice(5))
  );
}

/** The first banking day after date. */
export function getNextBankingDay(date) {
  const nextDate = addDays(date, 1);
  return isBankingDay(nextDate) ? nextDate : getNextBankingDay(nextDate);
}
