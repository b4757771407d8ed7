import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components';
import { UNKNOWN_VALUE, useFormat } from '../../i18n/useFormat';
import { useCurrentPrice, useHasHourlyPrices } from './usePrices';

export default function CurrentPriceTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const hasHourlyPrices = useHasHourlyPrices();
  const price = useCurrentPrice();
  if (!hasHourlyPrices) {
    return null;
  }
  return (
    <StatTile
      icon="chart-timeline-variant"
      label={t('prices.priceNow')}
      value={price ? formatNumber(price.priceCt, 1) : UNKNOWN_VALUE}
      unit={t('prices.unit')}
      onPress={() => navigation.navigate('Prices')}
    />
  );
}
