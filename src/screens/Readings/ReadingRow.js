import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

const ORIGIN_ICONS = {
  customer: 'counter',
  operator: 'headset',
  meter_exchange: 'swap-horizontal',
  smart_meter: 'access-point',
};

export default function ReadingRow({ reading, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatKwh } = useFormat();
  const { valueKwh, usedKwh, readAt, origin, photoPath } = reading;
  return (
    <ListRow
      icon={photoPath ? 'camera-outline' : ORIGIN_ICONS[origin]}
      title={formatKwh(valueKwh)}
      caption={
        origin === 'meter_exchange'
          ? t('readings.exchangeCaption', { readAt })
          : formatDate(readAt)
      }
      value={usedKwh !== null && t('readings.increase', { usedKwh })}
      valueColor={colors.goldDark}
      onPress={onPress}
    />
  );
}
