import { countDays, toBerlinDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../stores/clock.js';

const TEXT_KEYS_BY_AGE = ['thread.today', 'thread.yesterday'];

export default function DaySeparator({ sentAt }) {
  const { t } = useTranslation();
  const date = toBerlinDate(sentAt);
  const ageDayCount = countDays(date, toBerlinDate(useNowMs()));
  return (
    <h3 className="day-separator caption">
      {t(TEXT_KEYS_BY_AGE[ageDayCount] ?? 'thread.day', { date })}
    </h3>
  );
}
