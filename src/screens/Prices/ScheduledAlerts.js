import { useTranslation } from 'react-i18next';
import { ListRow, SectionTitle } from '../../components';
import { describeTimeSpan } from './describeTimeSpan';

const ROW_PROPS_BY_KIND = {
  low: { icon: 'trending-down', tone: 'success' },
  high: { icon: 'trending-up', tone: 'warning' },
};

export default function ScheduledAlerts({ alerts }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('prices.alerts.scheduled')} />
      {alerts.map(alert => (
        <ListRow
          key={alert.start.getTime()}
          accessible
          title={describeTimeSpan(t, alert)}
          caption={t(`prices.alerts.${alert.kind}.extreme`, alert)}
          {...ROW_PROPS_BY_KIND[alert.kind]}
        />
      ))}
      {alerts.length === 0 && (
        <ListRow
          icon="bell-sleep-outline"
          title={t('prices.alerts.none.title')}
          caption={t('prices.alerts.none.caption')}
        />
      )}
    </>
  );
}
