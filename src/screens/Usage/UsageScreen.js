import { addMonths, getCalendarPeriod, getEarlierDate } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchUsage } from '../../api/usage';
import {
  ListRow,
  ResourceView,
  Screen,
  SectionCard,
  StaleNotice,
} from '../../components';
import { invalidateResources } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import { useResource } from '../../stores/useResource';
import ReadingAlerts from '../Readings/ReadingAlerts';
import { useCanAddReading } from '../Readings/useCanAddReading';
import NoContractState from '../SignUp/NoContractState';
import ExportUsageButton from '../SmartMeter/ExportUsageButton';
import LiveCard from '../SmartMeter/LiveCard';
import TariffComparisonCard from '../SmartMeter/TariffComparisonCard';
import PeriodPager from './PeriodPager';
import UsagePeriod from './UsagePeriod';
import UsageTotals from './UsageTotals';

const RANGES = ['day', 'month', 'year'];

function UsageContent({ home, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, contract, lastReading, readingRequest } = home;
  // Before supply starts, the chart shows the readings of the past year.
  const firstDate =
    today < contract.startDate ? addMonths(today, -12) : contract.startDate;
  const lastDate = getEarlierDate(today, contract.endDate ?? today);

  const [chosenDate, setChosenDate] = useState(null);
  const [unit, setUnit] = useState('eur');
  const { start } = getCalendarPeriod(range, chosenDate ?? lastDate);
  const usage = useResource(`usage:${range}:${start}`, () =>
    fetchUsage(range, start),
  );

  return (
    <>
      <StaleNotice resource={usage} />
      <ReadingAlerts readingRequest={readingRequest} />
      <LiveCard />
      <SectionCard title={t(`usage.cardTitle.${unit}`)} icon="chart-bar">
        <PeriodPager
          range={range}
          date={start}
          firstDate={firstDate}
          lastDate={lastDate}
          onChange={setChosenDate}
        />
        <ResourceView
          resource={usage}
          skeletonHeights={[62, 210]}
          isNoticeHidden
        >
          {data => (
            <UsagePeriod
              usage={data}
              contract={contract}
              unit={unit}
              onUnitChange={setUnit}
            />
          )}
        </ResourceView>
      </SectionCard>
      {usage.data && <UsageTotals usage={usage.data} />}
      <TariffComparisonCard range={range} date={start} />
      <ListRow
        icon="counter"
        title={t('readings.title')}
        caption={
          lastReading
            ? t('usage.lastReading', lastReading)
            : t('readings.empty.title')
        }
        onPress={() => navigation.navigate('Readings')}
      />
      {typeof usage.data?.totalKwh === 'number' && (
        <ExportUsageButton range={range} date={start} />
      )}
    </>
  );
}

export default function UsageScreen({ navigation }) {
  const { t } = useTranslation();
  const home = useHome();
  const canAddReading = useCanAddReading();
  const [range, setRange] = useState('month');
  const contract = home.data?.contract;
  const addAction = {
    icon: 'plus',
    label: t('readings.add'),
    onPress: () => navigation.navigate('AddReading'),
  };

  return (
    <Screen
      title={t('common.tabs.Usage')}
      action={canAddReading ? addAction : undefined}
      tabs={{
        options: RANGES.map(value => ({
          value,
          label: t(`usage.ranges.${value}`),
        })),
        value: range,
        onChange: setRange,
      }}
      onRefresh={() => invalidateResources()}
    >
      {contract ? (
        <UsageContent key={contract.id} home={home.data} range={range} />
      ) : (
        <ResourceView resource={home}>{() => <NoContractState />}</ResourceView>
      )}
    </Screen>
  );
}
