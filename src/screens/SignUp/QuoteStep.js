import { normalizePostcode } from '@arnika/domain';
import { useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchQuote } from '../../api/contracts';
import { Banner, Button, Caption } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { openTab } from '../../navigation/navigationRef';
import { useIsLoggedIn, useSession } from '../../stores/session';
import { useFormSubmit } from '../../utils/useFormSubmit';
import HouseholdFields from './HouseholdFields';
import QuoteCard from './QuoteCard';
import StepScreen from './StepScreen';
import TariffFields from './TariffFields';
import { useLiveQuote } from './useLiveQuote';

function useQuoteRequest({ control }) {
  const { parseDecimalInput } = useFormat();
  const { postcode, yearlyKwh, meterType, tariff } = useWatch({ control });
  return useMemo(
    () => ({
      postcode: normalizePostcode(postcode),
      yearlyKwh: parseDecimalInput(yearlyKwh),
      meterType,
      tariff,
    }),
    [postcode, yearlyKwh, meterType, tariff, parseDecimalInput],
  );
}

export default function QuoteStep({ form, referralCode, onContinue }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const request = useQuoteRequest(form);
  const liveQuote = useLiveQuote(request);
  const hasContract = useSession(session => session.hasContract);
  // Such an account opens on this step, and needs a way to log out.
  const isAccountWithoutContract = useIsLoggedIn() && !hasContract;

  const [submitForm, isSubmitting] = useFormSubmit(form, async () =>
    onContinue({ request, quote: await fetchQuote(request) }),
  );

  return (
    <StepScreen
      step="quote"
      scrollRef={scrollRef}
      action={
        isAccountWithoutContract && {
          icon: 'account-outline',
          label: t('common.tabs.Profile'),
          onPress: () => openTab('Profile'),
        }
      }
      topContent={<QuoteCard {...liveQuote} />}
      footer={
        <Button
          label={
            liveQuote.quote
              ? t('signUp.quote.continue', liveQuote.quote)
              : t('common.continue')
          }
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {Boolean(referralCode) && (
        <Banner
          tone="success"
          icon="gift-outline"
          message={t('signUp.quote.invited')}
        />
      )}
      <HouseholdFields form={form} yearlyKwh={request.yearlyKwh} />
      <TariffFields form={form} scrollRef={scrollRef} />
      <Caption align="center">{t('signUp.quote.conditions')}</Caption>
    </StepScreen>
  );
}
