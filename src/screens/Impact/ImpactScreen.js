import { GRID_CO2_G_PER_KWH, REFERRED_CO2_STEP_KG } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { fetchImpact } from '../../api/rewards';
import {
  Banner,
  Caption,
  Headline,
  ListRow,
  ResourceView,
  Screen,
  StatTile,
  TileRow,
} from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useResource } from '../../stores/useResource';
import ImpactChart from './ImpactChart';

function ImpactHeadline({ impact }) {
  const { t } = useTranslation();
  const totalKg =
    impact && Math.round((impact.co2SavedKg ?? 0) + impact.referredCo2SavedKg);
  if (!totalKg) {
    return (
      <Headline
        text={t('impact.headline.start')}
        accent={t('impact.headline.startAccent')}
      />
    );
  }
  return (
    <Headline
      text={t(
        impact.referredCo2SavedKg > 0
          ? 'impact.headline.together'
          : 'impact.headline.own',
      )}
      accent={t('impact.headline.total', { totalKg })}
    />
  );
}

function ImpactTiles({ impact }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <TileRow>
      <StatTile
        icon="leaf"
        iconColor={colors.green}
        label={t('impact.own')}
        value={formatNumber(impact.co2SavedKg ?? 0)}
        unit="kg"
        caption={t('impact.ownEnergy', { kwh: impact.kwh ?? 0 })}
      />
      <StatTile
        icon="account-multiple-outline"
        label={t('impact.referred')}
        value={formatNumber(impact.referredCo2SavedKg)}
        unit="kg"
        caption={t('impact.referralCount', { count: impact.referralCount })}
      />
    </TileRow>
  );
}

export default function ImpactScreen({ navigation }) {
  const { t } = useTranslation();
  const impact = useResource('impact', fetchImpact);
  return (
    <Screen
      title={t('impact.title')}
      topContent={<ImpactHeadline impact={impact.data} />}
      onRefresh={impact.refresh}
    >
      <ResourceView resource={impact}>
        {data => (
          <>
            <ImpactTiles impact={data} />
            {data.months.length > 0 ? (
              <ImpactChart months={data.months} />
            ) : (
              <Banner
                icon="sprout-outline"
                tone="success"
                message={t('impact.beforeSupply')}
              />
            )}
            <ListRow
              icon="account-plus-outline"
              tone="success"
              title={t('referrals.invite')}
              caption={t('impact.inviteCaption')}
              onPress={() => navigation.navigate('Referrals')}
            />
            <Caption>
              {t('impact.method', { gramCount: GRID_CO2_G_PER_KWH })}
            </Caption>
            <Caption>
              {t('impact.privacy', { stepKg: REFERRED_CO2_STEP_KG })}
            </Caption>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
