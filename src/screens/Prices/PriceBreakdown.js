import { calculateDynamicPriceCt } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, KeyValueRow } from '../../components';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

/** The parts of one hour's price, with all the decimals that are billed. */
export default function PriceBreakdown({ price, dynamicComponentCt }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const formatPart = partCt =>
    t('prices.breakdown.value', { value: formatNumber(partCt, 2, 3) });
  const reductionCt =
    price.priceCt -
    calculateDynamicPriceCt(price.wholesaleEurMwh, dynamicComponentCt);

  return (
    <Card style={styles.card}>
      <KeyValueRow
        label={t('prices.breakdown.wholesale')}
        value={formatPart(price.wholesaleEurMwh / 10)}
      />
      <KeyValueRow
        label={t('prices.breakdown.fixed')}
        value={formatPart(dynamicComponentCt)}
      />
      {price.priceCapCt !== null && (
        <KeyValueRow
          label={t('prices.breakdown.cap')}
          value={
            reductionCt < 0
              ? formatPart(reductionCt)
              : t('prices.breakdown.belowCap')
          }
          valueColor={reductionCt < 0 ? colors.success : colors.textSecondary}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
