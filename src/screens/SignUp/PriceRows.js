import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components';

/** The unit price and base fee of a quote or a contract, for a HeroCard. */
export default function PriceRows({ prices }) {
  const { t } = useTranslation();
  const {
    workPriceCt,
    baseFeeEur,
    dynamicComponentCt,
    priceCapEnabled,
    priceCapCt,
  } = prices;
  const isDynamic = dynamicComponentCt !== null;
  return (
    <>
      {isDynamic && (
        <KeyValueRow
          isOnDark
          label={t('signUp.prices.workPrice')}
          value={t('signUp.prices.marketPlus', { priceCt: dynamicComponentCt })}
        />
      )}
      <KeyValueRow
        isOnDark
        label={t(
          isDynamic
            ? 'signUp.prices.expectedAverage'
            : 'signUp.prices.workPrice',
        )}
        value={t('signUp.prices.perKwh', { priceCt: workPriceCt })}
      />
      {priceCapEnabled && (
        <KeyValueRow
          isOnDark
          label={t('signUp.prices.priceCap')}
          value={t('signUp.prices.perKwh', { priceCt: priceCapCt })}
        />
      )}
      <KeyValueRow
        isOnDark
        label={t('signUp.prices.baseFee')}
        value={t('signUp.prices.perMonth', { amountEur: baseFeeEur })}
      />
      <KeyValueRow
        isOnDark
        label={t('signUp.prices.term')}
        value={t('signUp.prices.cancelMonthly')}
      />
    </>
  );
}
