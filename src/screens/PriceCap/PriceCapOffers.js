import { useTranslation } from 'react-i18next';
import { Caption, OptionCard, SectionTitle } from '../../components';

const FULL_YEAR_DAY_COUNT = 365;

export default function PriceCapOffers({ offers, selectedCt, onSelect }) {
  const { t } = useTranslation();
  const { history } = offers[0];

  function describeBasis() {
    if (!history) {
      return t('priceCap.basis.none');
    }
    return history.dayCount >= FULL_YEAR_DAY_COUNT
      ? t('priceCap.basis.year')
      : t('priceCap.basis.days', { count: history.dayCount });
  }

  function describeOffer(offer) {
    const fee = t('priceCap.fee', offer);
    return offer.history
      ? `${fee}\n${t('priceCap.saving', offer.history)}`
      : fee;
  }

  return (
    <>
      <SectionTitle title={t('priceCap.offers')} />
      {offers.map(offer => (
        <OptionCard
          key={offer.priceCapCt}
          title={t('prices.perKwh', { priceCt: offer.priceCapCt })}
          titleVariant="title"
          caption={describeOffer(offer)}
          isSelected={offer.priceCapCt === selectedCt}
          onPress={() => onSelect(offer.priceCapCt)}
        />
      ))}
      <Caption>{describeBasis()}</Caption>
    </>
  );
}
