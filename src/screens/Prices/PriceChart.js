import {
  findHourlyPrice,
  listBerlinHours,
  listCheapestHours,
} from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, Caption, Figure, Row, StatusPill } from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import PriceBreakdown from './PriceBreakdown';

const LABELLED_HOURS = ['00', '06', '12', '18', '23'];

function createBars(date, hourlyPrices, hourStartMs) {
  const cheapestPrices = listCheapestHours(hourlyPrices);
  return listBerlinHours(date).map(({ startMs, hour }, index, hours) => {
    const price = findHourlyPrice(hourlyPrices, startMs);
    return {
      price,
      hour,
      value: price?.priceCt ?? null,
      axisLabel: LABELLED_HOURS.includes(hour) ? hour : undefined,
      isCurrent: startMs === hourStartMs,
      isHighlighted: cheapestPrices.includes(price),
      isCheapest: cheapestPrices[0] === price,
      isRepeated: hours[index - 1]?.hour === hour,
    };
  });
}

export default function PriceChart({
  date,
  hourlyPrices,
  dynamicComponentCt,
  hourStartMs,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const bars = createBars(date, hourlyPrices, hourStartMs);
  const capsCt = bars.map(bar => bar.price?.priceCapCt ?? null);
  const latestCapCt = capsCt.findLast(capCt => capCt !== null);
  const initialBar =
    bars.find(bar => bar.isCurrent) ?? bars.find(bar => bar.isCheapest);

  function describeHour({ hour, isRepeated, price }) {
    const endHour = String(Number(hour) + 1).padStart(2, '0');
    return [
      t(isRepeated ? 'prices.repeatedHour' : 'prices.hour', { hour, endHour }),
      typeof price?.co2gPerKwh === 'number' && t('prices.co2', price),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function describeBar(bar) {
    return [
      describeHour(bar),
      bar.price ? t('prices.perKwh', bar.price) : t('prices.noPrice'),
      bar.isCurrent && t('prices.now'),
      bar.isHighlighted && t('prices.cheapest'),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function renderHeader(bar) {
    return (
      <View>
        <Caption>{describeHour(bar)}</Caption>
        <Row isSpread>
          <Figure
            variant="title"
            value={bar.price ? formatNumber(bar.value, 2) : t('prices.noPrice')}
            unit={bar.price && t('prices.unit')}
          />
          <Row gap={spacing.xs}>
            {bar.isCurrent && (
              <StatusPill tone="info" label={t('prices.now')} />
            )}
            {bar.isHighlighted && (
              <StatusPill tone="success" label={t('prices.cheapest')} />
            )}
          </Row>
        </Row>
      </View>
    );
  }

  return (
    <BarChart
      bars={bars}
      unit={t('prices.unit')}
      label={t('prices.chartLabel')}
      describeBar={describeBar}
      renderHeader={renderHeader}
      renderFooter={({ price }) =>
        price && (
          <PriceBreakdown
            price={price}
            dynamicComponentCt={dynamicComponentCt}
          />
        )
      }
      referenceLine={
        latestCapCt && {
          label: t('prices.capLine', { priceCapCt: latestCapCt }),
          values: capsCt,
        }
      }
      initialIndex={bars.indexOf(initialBar)}
    />
  );
}
