import { findCheapestWindow, HOUR_MS } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionTitle } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { describeTimeSpan } from './describeTimeSpan';

const APPLIANCES = [
  { hourCount: 2, icon: 'washing-machine' },
  { hourCount: 3, icon: 'dishwasher' },
];

export default function CheapestWindows({ hourlyPrices, hourStartMs }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const rows = APPLIANCES.map(appliance => ({
    ...appliance,
    ...findCheapestWindow(
      hourlyPrices,
      appliance.hourCount,
      hourStartMs + HOUR_MS,
    ),
  })).filter(row => row.start);

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('prices.windows.title')} />
      {rows.map(row => (
        <ListRow
          key={row.hourCount}
          accessible
          icon={row.icon}
          title={t('prices.windows.length', row)}
          caption={describeTimeSpan(t, row)}
          value={t('prices.windows.mean', {
            value: formatNumber(row.meanPriceCt, 1),
          })}
        />
      ))}
    </>
  );
}
