import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import { useIsOnline } from '../../stores/connectivity';
import PartnerCard from './PartnerCard';
import SolarLeadSheet from './SolarLeadSheet';

export default function SolarPartnerCard({ partner }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, regions, servesPostcode, requestedAt } = partner;

  return (
    <PartnerCard
      icon="solar-power-variant-outline"
      tone={servesPostcode ? 'success' : 'neutral'}
      title={name}
      caption={
        regions.includes('')
          ? t('solar.nationwide')
          : t('solar.regions', {
              regions: regions.join(', '),
              count: regions.length,
            })
      }
      description={partner.description}
    >
      {requestedAt ? (
        <Banner
          tone="success"
          message={t('solar.requested', { requestedAt })}
        />
      ) : (
        <Button
          variant={servesPostcode ? 'primary' : 'outlined'}
          label={t('solar.request')}
          accessibilityLabel={t('solar.requestFrom', { name })}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <SolarLeadSheet
        partner={partner}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </PartnerCard>
  );
}
