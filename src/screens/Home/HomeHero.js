import { isLargeShortfall } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Figure,
  HeroCard,
  KeyValueRow,
  ProgressBar,
  StatusPill,
} from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { getSettlementState } from '../Billing/getSettlementState';
import { describeBalance } from '../Deposit/describeBalance';

function PendingHero({ home: { deposit } }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeEur } = useFormat();
  return (
    <HeroCard tag={t('home.pending.tag')} tagIcon="calendar-sync-outline">
      <Figure
        isOnDark
        value={formatWholeEur(deposit.amountEur)}
        unit={t('home.pending.perMonth')}
      />
      <KeyValueRow
        isOnDark
        label={t('home.pending.firstDebit')}
        value={formatDate(deposit.nextDebitDate, 'longDate')}
      />
    </HeroCard>
  );
}

function MonthUsage({ month: { kwh, costEur, depositEur, isEstimated } }) {
  const { t } = useTranslation();
  const { formatEur, formatKwh } = useFormat();
  if (kwh === null) {
    return (
      <AppText color={colors.textOnDark}>{t('home.month.noData')}</AppText>
    );
  }
  if (costEur === null) {
    return (
      <Figure
        isOnDark
        value={formatKwh(kwh, 0)}
        unit={t('home.month.noPrices')}
      />
    );
  }
  const usage = t(isEstimated ? 'home.month.estimatedKwh' : 'home.month.kwh', {
    kwh,
  });
  if (depositEur === null) {
    return <Figure isOnDark value={formatEur(costEur)} unit={usage} />;
  }
  return (
    <>
      <Figure
        isOnDark
        value={formatEur(costEur)}
        unit={t('home.month.ofDeposit', { depositEur, usage })}
      />
      <ProgressBar
        isOnDark
        fraction={costEur / depositEur}
        label={t('home.month.progress')}
      />
    </>
  );
}

function MonthHero({ home: { today, month, forecast, projectedBalanceEur } }) {
  const { t } = useTranslation();
  const status = isLargeShortfall(projectedBalanceEur)
    ? { label: t('home.month.depositLow'), tone: 'warning' }
    : { label: t('home.month.onTrack'), tone: 'success' };
  return (
    <HeroCard
      tag={t('home.month.tag', { today })}
      tagIcon="lightning-bolt"
      trailing={<StatusPill {...status} />}
    >
      <MonthUsage month={month} />
      <KeyValueRow
        isOnDark
        label={t('deposit.projection', { date: forecast.yearEndDate })}
        value={describeBalance(t, projectedBalanceEur)}
        valueColor={
          projectedBalanceEur < 0 ? colors.goldLight : colors.greenOnDark
        }
      />
    </HeroCard>
  );
}

function EndedHero({ home: { contract } }) {
  const { t } = useTranslation();
  return (
    <HeroCard tag={t('home.ended.tag')} tagIcon="flag-checkered">
      <AppText color={colors.textOnDark}>
        {t(`home.ended.${getSettlementState(contract)}`, {
          date: contract.endDate,
        })}
      </AppText>
    </HeroCard>
  );
}

export default function HomeHero({ home }) {
  const { status } = home.contract;
  if (status === 'pending_switch') {
    return <PendingHero home={home} />;
  }
  return status === 'ended' || !home.forecast ? (
    <EndedHero home={home} />
  ) : (
    <MonthHero home={home} />
  );
}
