import { calculateMeanPriceCt, toBerlinDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionCard, StatTile, TileRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import PriceChart from './PriceChart';

/** The chart and key figures of date, whose day is 'today' or 'tomorrow'. */
export default function PriceDay({ prices, day, date, hourStartMs }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const hourlyPrices = prices.hourlyPrices.filter(
    ({ start }) => toBerlinDate(start) === date,
  );
  const isPublished = hourlyPrices.length > 0;

  return (
    <>
      <SectionCard title={t('prices.chartTitle')} icon="clock-outline">
        {isPublished ? (
          <PriceChart
            date={date}
            hourlyPrices={hourlyPrices}
            dynamicComponentCt={prices.dynamicComponentCt}
            hourStartMs={hourStartMs}
          />
        ) : (
          <EmptyState
            icon="timer-sand"
            title={t(`prices.unpublished.${day}.title`)}
            message={t(`prices.unpublished.${day}.message`)}
          />
        )}
      </SectionCard>
      {isPublished && (
        <TileRow>
          <StatTile
            icon="arrow-collapse-down"
            iconColor={colors.green}
            label={t('prices.lowest')}
            value={formatNumber(
              Math.min(...hourlyPrices.map(hour => hour.priceCt)),
              1,
            )}
            unit={t('prices.unit')}
          />
          <StatTile
            icon="approximately-equal"
            label={t('prices.average')}
            value={formatNumber(calculateMeanPriceCt(hourlyPrices), 1)}
            unit={t('prices.unit')}
          />
        </TileRow>
      )}
    </>
  );
}
