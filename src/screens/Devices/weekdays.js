import { addDays } from '@arnika/domain';
import { useFormat } from '../../i18n/useFormat';

/** The schedule's weekday numbers from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = '2023-01-01';

/** Returns a function that gives a weekday number's name in the current language. */
export function useWeekdayName() {
  const { formatDate } = useFormat();
  return weekday => formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday');
}
