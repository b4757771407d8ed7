import { toBerlinDate } from '../time/berlinTime.js';
import { addDays, listDates } from '../time/calendar.js';
import { validateTargetC } from './climateSettings.js';
import { getScheduledInstant } from './scheduledInstant.js';

// A schedule is a list of entries `{ weekday, time, mode, targetC }`. Weekday 0
// is Sunday, and time is 'HH:mm' in Berlin.

export const MAX_DAILY_SCHEDULE_ENTRY_COUNT = 24;

/** The weekday of a date, from 0 for Sunday to 6. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** One weekday's entries, earliest first. */
export function listWeekdayEntries(entries, weekday) {
  return entries
    .filter(entry => entry.weekday === weekday)
    .sort((first, second) => (first.time < second.time ? -1 : 1));
}

/** A violation unless entry can be added to otherEntries. */
export function validateScheduleEntry(entry, otherEntries) {
  const sameDayEntries = listWeekdayEntries(otherEntries, entry.weekday);
  if (sameDayEntries.some(({ time }) => time === entry.time)) {
    return {
      code: 'SCHEDULE_TIME_TAKEN',
      field: 'time',
      values: { time: entry.time },
    };
  }
  if (sameDayEntries.length >= MAX_DAILY_SCHEDULE_ENTRY_COUNT) {
    return {
      code: 'SCHEDULE_DAY_FULL',
      field: 'weekday',
      values: { maximum: MAX_DAILY_SCHEDULE_ENTRY_COUNT },
    };
  }
  return validateTargetC(entry.targetC);
}

/** The first violation in a schedule. */
export function validateSchedule(entries) {
  for (const [index, entry] of entries.entries()) {
    const violation = validateScheduleEntry(entry, entries.slice(0, index));
    if (violation) {
      return { ...violation, field: `entries.${index}.${violation.field}` };
    }
  }
  return null;
}

/** Replaces the entries of targetWeekdays with those of sourceWeekday. */
export function copyWeekdayEntries(entries, sourceWeekday, targetWeekdays) {
  const sourceEntries = listWeekdayEntries(entries, sourceWeekday);
  return [
    ...entries.filter(entry => !targetWeekdays.includes(entry.weekday)),
    ...targetWeekdays.flatMap(weekday =>
      sourceEntries.map(entry => ({ ...entry, weekday })),
    ),
  ];
}

function listChanges(entries, period) {
  return listDates(period).flatMap(date =>
    listWeekdayEntries(entries, getWeekday(date)).map(
      ({ time, mode, targetC }) => ({
        startsAt: getScheduledInstant(date, time),
        mode,
        targetC,
      }),
    ),
  );
}

/** The schedule's latest `{ startsAt, mode, targetC }` up to now, or null. */
export function findLatestScheduleChange(entries, now) {
  const today = toBerlinDate(now);
  const period = { start: addDays(today, -7), end: addDays(today, 1) };
  const pastChanges = listChanges(entries, period).filter(
    change => change.startsAt <= now,
  );
  return pastChanges.at(-1) ?? null;
}

/** The schedule's latest change up to now if it is later than handledUntil, or null. */
export function findPendingScheduleChange(entries, handledUntil, now) {
  const change = findLatestScheduleChange(entries, now);
  return change?.startsAt > handledUntil ? change : null;
}

/** The schedule's first `{ startsAt, mode, targetC }` after now, or null. */
export function findNextScheduleChange(entries, now) {
  const today = toBerlinDate(now);
  const period = { start: today, end: addDays(today, 8) };
  const nextChange = listChanges(entries, period).find(
    change => change.startsAt > now,
  );
  // Entries of the skipped hour share one instant, at which the last one counts.
  return nextChange
    ? findLatestScheduleChange(entries, nextChange.startsAt)
    : null;
}
