import { calculateCo2SavedKg, toWh } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Figure, HeroCard, StatusPill } from '../../components';
import { colors, spacing } from '../../constants';
import { translateError } from '../../i18n/errorMessages';
import { useFormat } from '../../i18n/useFormat';

function QuoteFigures({ quote, request }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const co2Kg = Math.round(calculateCo2SavedKg(toWh(request.yearlyKwh)));
  return (
    <>
      <Figure
        isOnDark
        value={formatWholeEur(quote.depositEur)}
        unit={t('signUp.monthlyDeposit')}
      />
      <AppText variant="label" color={colors.textSecondaryOnDark}>
        {t(`signUp.quote.prices.${request.tariff}`, quote)}
      </AppText>
      <AppText variant="label" isBold color={colors.greenOnDark}>
        {t('signUp.quote.co2', { co2Kg })}
      </AppText>
    </>
  );
}

function QuotePrompt({ error }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="title" color={colors.textOnDark}>
        {t(error ? 'signUp.quote.failedTitle' : 'signUp.quote.promptTitle')}
      </AppText>
      <AppText
        variant="label"
        color={error ? colors.errorOnDark : colors.textSecondaryOnDark}
      >
        {error ? translateError(error) : t('signUp.quote.prompt')}
      </AppText>
    </>
  );
}

/** Shows the result of useLiveQuote. */
export default function QuoteCard({ quote, request, error, isLoading }) {
  const { t } = useTranslation();
  return (
    <HeroCard
      tag={t('auth.welcome.renewable')}
      tagIcon="wind-turbine"
      trailing={
        isLoading ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.gold}
          />
        ) : (
          quote && (
            <StatusPill
              label={t(`signUp.options.${request.tariff}.shortTitle`)}
            />
          )
        )
      }
    >
      <View aria-live="polite" style={styles.body}>
        {quote ? (
          <QuoteFigures quote={quote} request={request} />
        ) : (
          <QuotePrompt error={error} />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The height of the figures, so that the form doesn't move when they arrive.
  body: { gap: spacing.xs, justifyContent: 'center', minHeight: 88 },
});
