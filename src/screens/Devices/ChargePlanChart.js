import { getHourStart } from '@arnika/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Caption } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { describeCo2, describePrice } from './hourDisplay';

const MAX_AXIS_LABEL_COUNT = 6;

/** Every hour up to the ready-by time, with the planned ones highlighted. */
export default function ChargePlanChart({ plan: { hourlyPrices, slots } }) {
  const { t } = useTranslation();
  const format = useFormat();

  const bars = useMemo(() => {
    const plannedHours = slots.map(start => getHourStart(start).toISOString());
    const labelInterval = Math.ceil(hourlyPrices.length / MAX_AXIS_LABEL_COUNT);
    return hourlyPrices.map((hour, index) => ({
      ...hour,
      value: hour.priceCt,
      axisLabel:
        index % labelInterval === 0
          ? format.formatDate(hour.start, 'hour')
          : undefined,
      isHighlighted: plannedHours.includes(hour.start),
      isMuted: !plannedHours.includes(hour.start),
    }));
  }, [hourlyPrices, slots, format]);

  function describeBar(bar) {
    return [
      format.formatDate(bar.start, 'time'),
      describePrice(t, format, bar),
      bar.co2gPerKwh !== null && describeCo2(t, bar),
      bar.isHighlighted && t('devices.status.planned'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <BarChart
      bars={bars}
      height={160}
      unit={t('devices.plan.priceUnit')}
      label={t('devices.plan.chartLabel')}
      initialIndex={bars.findIndex(bar => bar.isHighlighted)}
      describeBar={describeBar}
      renderHeader={bar => <Caption>{describeBar(bar)}</Caption>}
    />
  );
}
