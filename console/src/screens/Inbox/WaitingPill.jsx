import { DAY_MS, HOUR_MS, MINUTE_MS } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../stores/clock.js';

const LEVELS = [
  {
    fromMs: DAY_MS,
    unitMs: DAY_MS,
    textKey: 'inbox.waitingDays',
    tone: 'error',
  },
  {
    fromMs: HOUR_MS,
    unitMs: HOUR_MS,
    textKey: 'inbox.waitingHours',
    tone: 'error',
  },
  {
    fromMs: 15 * MINUTE_MS,
    unitMs: MINUTE_MS,
    textKey: 'inbox.waitingMinutes',
    tone: 'warning',
  },
  {
    fromMs: 0,
    unitMs: MINUTE_MS,
    textKey: 'inbox.waitingMinutes',
    tone: 'info',
  },
];

export default function WaitingPill({ waitingSince }) {
  const { t } = useTranslation();
  const waitingMs = Math.max(0, useNowMs() - Date.parse(waitingSince));
  const { unitMs, textKey, tone } = LEVELS.find(
    ({ fromMs }) => waitingMs >= fromMs,
  );
  return (
    <span className={`pill tone-${tone}`}>
      {t(textKey, { count: Math.floor(waitingMs / unitMs) })}
    </span>
  );
}
