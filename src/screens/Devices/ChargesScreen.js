import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Figure,
  HeroCard,
  KeyValueRow,
  ResourceList,
  Screen,
} from '../../components';
import { UNKNOWN_VALUE, useFormat } from '../../i18n/useFormat';
import ChargeRow from './ChargeRow';
import { useCharges } from './deviceResources';

function ChargeTotals({ totals: { totalKwh, totalSavingEur } }) {
  const { t } = useTranslation();
  const { formatEur, formatKwh } = useFormat();
  return (
    <HeroCard
      tag={t('devices.charges.totalSaving')}
      tagIcon="piggy-bank-outline"
    >
      <Figure
        isOnDark
        value={
          totalSavingEur === null ? UNKNOWN_VALUE : formatEur(totalSavingEur)
        }
        unit={t('devices.charges.comparison')}
      />
      <KeyValueRow
        isOnDark
        label={t('devices.charges.totalEnergy')}
        value={formatKwh(totalKwh, 0)}
      />
    </HeroCard>
  );
}

function renderCharge({ item }) {
  return <ChargeRow charge={item} />;
}

export default function ChargesScreen({ route }) {
  const { t } = useTranslation();
  const charges = useCharges(route.params.deviceId);
  const hasCharges = charges.data?.items.length > 0;
  return (
    <Screen title={t('devices.charges.title')} isScrollable={false}>
      <ResourceList
        resource={charges}
        renderItem={renderCharge}
        header={hasCharges && <ChargeTotals totals={charges.data} />}
        empty={
          <EmptyState
            icon="ev-station"
            title={t('devices.charges.empty.title')}
            message={t('devices.charges.empty.message')}
          />
        }
      />
    </Screen>
  );
}
