import { addMilliseconds, HOUR_MS, INTERVAL_MS } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BarChart,
  Caption,
  Row,
  SegmentedPills,
} from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

const UNITS = ['kwh', 'eur'];

function getAxisLabel(resolution, start, index, formatDate) {
  if (resolution === 'month') {
    return formatDate(start, 'month')[0];
  }
  if (resolution === 'day') {
    return index % 7 === 0 ? formatDate(start, 'day') : undefined;
  }
  return /^(00|06|12|18):00$/.exec(formatDate(start, 'time'))?.[1];
}

function describePeriod(
  t,
  resolution,
  { start, isEstimated, kwh, missingIntervalCount },
) {
  const end = addMilliseconds(
    start,
    resolution === 'hour' ? HOUR_MS : INTERVAL_MS,
  );
  const period = t(`usage.bucket.${resolution}`, { start, end });
  if (kwh !== null && isEstimated) {
    return t('usage.bucket.estimated', { period });
  }
  return kwh !== null && missingIntervalCount > 0
    ? t('usage.bucket.incomplete', { period })
    : period;
}

export default function UsageChart({ usage, unit, onUnitChange }) {
  const { t } = useTranslation();
  const { formatDate, formatEur, formatKwh } = useFormat();
  const { range, resolution, buckets } = usage;

  const bars = buckets.map((bucket, index) => ({
    ...bucket,
    value: unit === 'eur' ? bucket.costEur : bucket.kwh,
    isBlank: bucket.kwh === null && !bucket.missingIntervalCount,
    axisLabel: getAxisLabel(resolution, bucket.start, index, formatDate),
  }));

  function formatAmounts({ kwh, costEur, priceCt }) {
    if (kwh === null) {
      return { primary: t('usage.noValue'), secondary: ' ' };
    }
    const energy = formatKwh(kwh, range === 'day' ? 3 : 1);
    const cost = costEur === null ? t('usage.noPrice') : formatEur(costEur);
    const [primary, amount] = unit === 'eur' ? [cost, energy] : [energy, cost];
    const hasPrice = typeof priceCt === 'number';
    return {
      primary,
      secondary: hasPrice
        ? t('usage.bucket.atPrice', { amount, priceCt })
        : amount,
    };
  }

  function renderHeader(bar) {
    const { primary, secondary } = formatAmounts(bar);
    return (
      // The captions get the full width: a wrapped one would move the chart mid-drag.
      <View>
        <Caption>{describePeriod(t, resolution, bar)}</Caption>
        <Row>
          <AppText variant="title" style={styles.amount}>
            {primary}
          </AppText>
          <View style={styles.units}>
            <SegmentedPills
              label={t('usage.unit')}
              options={UNITS.map(value => ({
                value,
                label: t(`usage.units.${value}`),
              }))}
              value={unit}
              onChange={onUnitChange}
            />
          </View>
        </Row>
        <Caption>{secondary}</Caption>
      </View>
    );
  }

  const depositsEur = buckets.map(bucket => bucket.depositEur ?? null);
  const depositLine = {
    label: t(`usage.depositLine.${resolution}`, {
      amountEur: depositsEur.findLast(amountEur => amountEur !== null),
    }),
    values: depositsEur,
  };

  return (
    <BarChart
      bars={bars}
      unit={t(`usage.units.${unit}`)}
      label={t('usage.chart')}
      describeBar={bar =>
        `${describePeriod(t, resolution, bar)}: ${formatAmounts(bar).primary}`
      }
      renderHeader={renderHeader}
      referenceLine={unit === 'eur' ? depositLine : undefined}
      initialIndex={bars.findLastIndex(bar => bar.kwh !== null)}
    />
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  units: { marginVertical: -spacing.sm },
});
