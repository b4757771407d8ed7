import { useTranslation } from 'react-i18next';
import { Caption, EmptyState } from '../../components';
import UsageChart from './UsageChart';

/** A period's chart with the notes that explain it, or why there is none. */
export default function UsagePeriod({ usage, contract, ...chartProps }) {
  const { t } = useTranslation();
  if (usage.totalKwh === null) {
    const reason =
      contract.status === 'pending_switch'
        ? `pending.${contract.meterType}`
        : 'noData';
    return (
      <EmptyState
        icon="chart-bar"
        title={t('usage.empty.title')}
        message={t(`usage.empty.${reason}`, { date: contract.startDate })}
      />
    );
  }
  const notes = [
    usage.resolution === 'hour' && t('usage.notes.evenHours'),
    usage.isEstimated && t('usage.notes.estimated'),
    usage.missingIntervalCount > 0 &&
      t('usage.notes.missing', { count: usage.missingIntervalCount }),
    usage.costEur === null && t('usage.notes.unpriced'),
  ].filter(Boolean);

  return (
    <>
      <UsageChart
        key={`${usage.range}:${usage.start}`}
        usage={usage}
        {...chartProps}
      />
      {notes.length > 0 && <Caption>{notes.join(' ')}</Caption>}
    </>
  );
}
