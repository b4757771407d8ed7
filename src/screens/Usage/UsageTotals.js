import { sumEur } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueRow, StatTile, TileRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';

/** The period's cost beside its deposit, then what the cost consists of. */
export default function UsageTotals({
  usage: { range, totalKwh, energyCostEur, costEur, depositEur },
}) {
  const { t } = useTranslation();
  const { formatEur, formatKwh, formatWholeEur } = useFormat();
  if (totalKwh === null) {
    return null;
  }
  const hasCost = costEur !== null;
  // A year's amount with cents does not fit a tile at 320 dp.
  const formatTileEur = range === 'year' ? formatWholeEur : formatEur;

  return (
    <>
      {hasCost && (
        <TileRow>
          <StatTile
            icon="lightning-bolt"
            label={t('usage.totals.cost')}
            value={formatTileEur(costEur)}
          />
          {depositEur > 0 && (
            <StatTile
              icon="calendar-sync-outline"
              label={t(`usage.totals.deposit.${range}`)}
              value={formatTileEur(depositEur)}
            />
          )}
        </TileRow>
      )}
      <Card>
        <KeyValueRow
          label={t('usage.totals.used')}
          value={formatKwh(totalKwh, range === 'day' ? 1 : 0)}
        />
        {hasCost && (
          <>
            <KeyValueRow
              label={t('usage.totals.energyCost')}
              value={formatEur(energyCostEur)}
            />
            <KeyValueRow
              label={t('usage.totals.baseFee')}
              value={formatEur(sumEur([costEur, -energyCostEur]))}
            />
          </>
        )}
      </Card>
    </>
  );
}
