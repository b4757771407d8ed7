import { sumEur } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '../../components';
import { useFormat } from '../../i18n/useFormat';

export default function UsageTotals({
  usage: { range, totalKwh, energyCostEur, costEur, depositEur },
}) {
  const { t } = useTranslation();
  const { formatEur, formatNumber } = useFormat();
  if (totalKwh === null) {
    return null;
  }
  return (
    <Row align="stretch">
      <StatTile
        icon="lightning-bolt"
        label={t('usage.totals.used')}
        value={formatNumber(totalKwh, range === 'day' ? 1 : 0)}
        unit={t('usage.units.kwh')}
        caption={
          costEur !== null &&
          t('usage.totals.split', {
            energyCostEur,
            baseFeeEur: sumEur([costEur, -energyCostEur]),
          })
        }
      />
      {costEur !== null && (
        <StatTile
          icon="cash-multiple"
          label={t('usage.totals.cost')}
          value={formatEur(costEur)}
          caption={
            depositEur > 0 && t(`usage.totals.deposit.${range}`, { depositEur })
          }
        />
      )}
    </Row>
  );
}
