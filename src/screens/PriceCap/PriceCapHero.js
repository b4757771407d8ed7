import { useTranslation } from 'react-i18next';
import { AppText, Figure, HeroCard, StatusPill } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useNow } from '../../stores/clock';
import { describePriceCaps } from './priceCapStatus';

export default function PriceCapHero({ priceCaps }) {
  const { t } = useTranslation();
  const { formatCt } = useFormat();
  const now = useNow();
  const [cap] = priceCaps;
  const status = cap && describePriceCaps(t, priceCaps, now);

  return (
    <HeroCard
      tag={t(cap ? 'priceCap.yourCap' : 'priceCap.noCap')}
      tagIcon={cap ? 'shield-check-outline' : 'shield-outline'}
      trailing={status && <StatusPill {...status} />}
    >
      {cap ? (
        <Figure
          isOnDark
          value={formatCt(cap.priceCapCt)}
          unit={t('priceCap.heroUnit', cap)}
        />
      ) : (
        <AppText variant="title" color={colors.textOnDark}>
          {t('priceCap.headline')}
        </AppText>
      )}
      <AppText variant="label" color={colors.textSecondaryOnDark}>
        {status ? status.note : t('priceCap.explanation')}
      </AppText>
    </HeroCard>
  );
}
