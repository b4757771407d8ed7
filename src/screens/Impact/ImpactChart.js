import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BarChart,
  Caption,
  Figure,
  Row,
  SectionCard,
  StatusPill,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';

const MAX_NAMED_MONTH_COUNT = 6;

/** The customer's own CO₂ savings, accumulated month by month. */
export default function ImpactChart({ months }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const labelLength = months.length > MAX_NAMED_MONTH_COUNT ? 1 : 3;
  const bars = months.map(month => ({
    ...month,
    value: month.cumulativeCo2SavedKg,
    axisLabel: formatDate(month.start, 'month').slice(0, labelLength),
  }));

  function describeMonth({ start, isEstimated }) {
    return t(
      isEstimated ? 'impact.chart.estimatedMonth' : 'impact.chart.month',
      { start },
    );
  }

  function renderHeader(bar) {
    return (
      <View>
        <Caption>{describeMonth(bar)}</Caption>
        <Row isSpread>
          <Figure variant="title" value={formatNumber(bar.value)} unit="kg" />
          {bar.co2SavedKg !== null && (
            <StatusPill
              tone="success"
              label={t('impact.chart.growth', {
                growthKg: Math.round(bar.co2SavedKg),
              })}
            />
          )}
        </Row>
      </View>
    );
  }

  return (
    <SectionCard icon="trending-up" title={t('impact.chart.title')}>
      <BarChart
        bars={bars}
        unit="kg"
        label={t('impact.chart.title')}
        initialIndex={bars.length - 1}
        describeBar={bar =>
          `${describeMonth(bar)}: ${formatNumber(bar.value)} kg`
        }
        renderHeader={renderHeader}
      />
    </SectionCard>
  );
}
