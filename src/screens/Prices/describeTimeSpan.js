import { toBerlinDate } from '@arnika/domain';
import { getToday } from '../../stores/clock';

/** "Today 13:00–15:00" for hours that start today or tomorrow. */
export function describeTimeSpan(t, { start, end }) {
  const day = toBerlinDate(start) === getToday() ? 'today' : 'tomorrow';
  return t(`prices.timeSpan.${day}`, { start, end });
}
