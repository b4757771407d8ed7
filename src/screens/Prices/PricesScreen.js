import { addDays, toBerlinDate } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView, Screen } from '../../components';
import { useHourStartMs } from '../../stores/clock';
import CheapestWindows from './CheapestWindows';
import NoHourlyPrices from './NoHourlyPrices';
import PriceDay from './PriceDay';
import { useHasHourlyPrices, usePrices } from './usePrices';

const DAYS = ['today', 'tomorrow'];

export default function PricesScreen({ navigation }) {
  const { t } = useTranslation();
  const prices = usePrices();
  const hasHourlyPrices = useHasHourlyPrices();
  const hourStartMs = useHourStartMs();
  const [day, setDay] = useState('today');
  const date = addDays(toBerlinDate(hourStartMs), DAYS.indexOf(day));

  if (hasHourlyPrices === false) {
    return <NoHourlyPrices title={t('prices.title')} />;
  }
  return (
    <Screen
      title={t('prices.title')}
      action={{
        icon: 'bell-outline',
        label: t('prices.alerts.title'),
        onPress: () => navigation.navigate('PriceAlerts'),
      }}
      tabs={{
        options: DAYS.map(value => ({
          value,
          label: t(`prices.days.${value}`),
        })),
        value: day,
        onChange: setDay,
      }}
      onRefresh={prices.refresh}
    >
      <ResourceView resource={prices} skeletonHeights={[420, 76, 68]}>
        {data => (
          <>
            <PriceDay
              key={date}
              prices={data}
              day={day}
              date={date}
              hourStartMs={hourStartMs}
            />
            <CheapestWindows
              hourlyPrices={data.hourlyPrices}
              hourStartMs={hourStartMs}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
