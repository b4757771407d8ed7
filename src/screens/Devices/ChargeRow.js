import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';

export default function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const { formatEur, formatKwh } = useFormat();
  const { endedAt, startPct, endPct, energyKwh, costEur, savingEur } = charge;
  return (
    <ListRow
      accessible
      title={formatKwh(energyKwh, 1)}
      caption={t('devices.charges.caption', { endedAt, startPct, endPct })}
      value={
        costEur === null ? t('devices.charges.noPrice') : formatEur(costEur)
      }
      status={
        savingEur > 0
          ? {
              tone: 'success',
              label: t('devices.charges.saving', { savingEur }),
            }
          : null
      }
    />
  );
}
