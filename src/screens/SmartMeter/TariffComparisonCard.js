import { sumEur } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fetchTariffComparison } from '../../api/smartMeter';
import {
  AppText,
  Caption,
  KeyValueRow,
  ProgressBar,
  SectionCard,
} from '../../components';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useHome } from '../../stores/useHome';
import { useResource } from '../../stores/useResource';

function getOutcome(savingEur) {
  if (savingEur === 0) {
    return 'equal';
  }
  return savingEur > 0 ? 'cheaper' : 'moreExpensive';
}

/** A smart meter's period on both tariffs. It renders nothing without priced consumption. */
export default function TariffComparisonCard({ range, date }) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const isSmartMeter = useHome().data?.contract?.meterType === 'smart';
  const { data: comparison } = useResource(
    isSmartMeter ? `usage:comparison:${range}:${date}` : null,
    () => fetchTariffComparison(range, date),
  );
  if (!comparison?.kwh) {
    return null;
  }

  const { tariff, dynamicCostEur, dynamicPriceCt, fixedCostEur, fixedPriceCt } =
    comparison;
  const savingEur = sumEur([fixedCostEur, -dynamicCostEur]);
  const highestEur = Math.max(dynamicCostEur, fixedCostEur, 0.01);
  const rows = [
    { name: 'dynamic', costEur: dynamicCostEur, priceCt: dynamicPriceCt },
    { name: 'fixed', costEur: fixedCostEur, priceCt: fixedPriceCt },
  ];

  return (
    <SectionCard title={t('live.comparison.title')} icon="scale-balance">
      <AppText isBold color={savingEur > 0 ? colors.success : colors.text}>
        {t(`live.comparison.${tariff}.${getOutcome(savingEur)}`, {
          amountEur: Math.abs(savingEur),
        })}
      </AppText>
      {rows.map(({ name, costEur, priceCt }) => {
        const label = t(`live.comparison.${name}.label`, { priceCt });
        return (
          <View key={name} style={styles.row}>
            <KeyValueRow label={label} value={formatEur(costEur)} />
            <ProgressBar
              label={label}
              fraction={costEur / highestEur}
              color={name === tariff ? colors.navy : colors.muted}
            />
          </View>
        );
      })}
      <Caption>{t('live.comparison.note')}</Caption>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
