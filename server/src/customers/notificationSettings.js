import {
  disableReadingReminder,
  enableReadingReminder,
  isReadingReminderEnabled,
} from '../meters/readingReminders.js';

export async function getNotificationSettings(db, customerId) {
  return {
    readingReminderEnabled: await isReadingReminderEnabled(db, customerId),
  };
}

export async function saveNotificationSettings(
  { pool, clock },
  customerId,
  settings,
) {
  if (settings.readingReminderEnabled) {
    await enableReadingReminder(pool, customerId, clock.now());
  } else {
    await disableReadingReminder(pool, customerId);
  }
  return settings;
}
