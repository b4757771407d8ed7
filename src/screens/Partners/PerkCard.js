import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CopyableCode, Row, StatusPill } from '../../components';
import PartnerCard from './PartnerCard';

const CATEGORY_STYLES = {
  mobility: { icon: 'bicycle-electric', tone: 'info' },
  food: { icon: 'carrot', tone: 'success' },
  home: { icon: 'home-heart', tone: 'neutral' },
  leisure: { icon: 'bag-suitcase-outline', tone: 'warning' },
  other: { icon: 'tag-outline', tone: 'neutral' },
};

export default function PerkCard({ perk }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { partner, validUntil } = perk;
  return (
    <PartnerCard
      {...CATEGORY_STYLES[perk.category]}
      title={perk.title}
      caption={partner}
      description={perk.description}
    >
      <Row>
        <StatusPill
          icon="calendar-blank-outline"
          label={t('perks.validUntil', { validUntil })}
        />
      </Row>
      {isRevealed ? (
        <CopyableCode code={perk.code} />
      ) : (
        <Button
          variant="outlined"
          icon="eye-outline"
          label={t('perks.reveal')}
          accessibilityLabel={t('perks.revealFor', { partner })}
          onPress={() => setIsRevealed(true)}
        />
      )}
    </PartnerCard>
  );
}
