import { useTranslation } from 'react-i18next';
import { AppText, HeroCard, KeyValueRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { getMethodCaption, METHOD_ICONS } from './paymentDisplay';

export default function CurrentMethodCard({ paymentMethod }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { type, last4, accountHolder, mandateReference, mandateSignedOn } =
    paymentMethod;

  return (
    <HeroCard tag={t(`payments.type.${type}`)} tagIcon={METHOD_ICONS[type]}>
      <AppText
        variant="headline"
        color={colors.textOnDark}
        accessibilityLabel={getMethodCaption(t, type, last4)}
      >
        {t('payments.method.maskedNumber', { last4 })}
      </AppText>
      {type === 'sepa' && (
        <>
          <KeyValueRow
            isOnDark
            label={t('payments.fields.accountHolder')}
            value={accountHolder}
          />
          <KeyValueRow
            isOnDark
            label={t('payments.method.mandate')}
            value={mandateReference}
          />
          <KeyValueRow
            isOnDark
            label={t('payments.method.mandateDate')}
            value={formatDate(mandateSignedOn)}
          />
        </>
      )}
    </HeroCard>
  );
}
