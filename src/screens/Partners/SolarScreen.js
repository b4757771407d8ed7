import { useTranslation } from 'react-i18next';
import { fetchSolarPartners } from '../../api/rewards';
import {
  EmptyState,
  Headline,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../components';
import { useResource } from '../../stores/useResource';
import SolarPartnerCard from './SolarPartnerCard';

function PartnerGroup({ title, partners }) {
  return (
    <>
      {partners.length > 0 && <SectionTitle title={title} />}
      {partners.map(partner => (
        <SolarPartnerCard key={partner.id} partner={partner} />
      ))}
    </>
  );
}

export default function SolarScreen() {
  const { t } = useTranslation();
  const partners = useResource('solarPartners', fetchSolarPartners);
  return (
    <Screen
      title={t('solar.title')}
      topContent={
        <Headline
          text={t('solar.headline')}
          accent={t('solar.headlineAccent')}
        />
      }
      onRefresh={partners.refresh}
    >
      <ResourceView resource={partners}>
        {({ postcode, items }) => (
          <>
            <PartnerGroup
              title={t('solar.forPostcode', { postcode })}
              partners={items.filter(partner => partner.servesPostcode)}
            />
            <PartnerGroup
              title={t('solar.otherRegions')}
              partners={items.filter(partner => !partner.servesPostcode)}
            />
            {items.length === 0 && (
              <EmptyState
                icon="solar-power-variant-outline"
                title={t('solar.empty.title')}
                message={t('solar.empty.message')}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
