import { sumEur } from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Caption, KeyValueRow, SectionCard } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

export default function ForecastCard({
  home: { forecast, deposit, projectedBalanceEur },
}) {
  const { t } = useTranslation();
  const { formatEur } = useFormat();
  const navigation = useNavigation();
  const isRefund = projectedBalanceEur >= 0;

  return (
    <SectionCard
      title={t('home.forecast.title', { date: forecast.yearEndDate })}
      icon="scale-balance"
    >
      <KeyValueRow
        label={t('home.forecast.deposits')}
        value={formatEur(sumEur([forecast.costEur, projectedBalanceEur]))}
      />
      <KeyValueRow
        label={t('home.forecast.cost')}
        value={formatEur(forecast.costEur)}
      />
      <KeyValueRow
        isTotal
        label={t(isRefund ? 'home.forecast.refund' : 'home.forecast.shortfall')}
        value={formatEur(Math.abs(projectedBalanceEur))}
        valueColor={isRefund ? colors.success : colors.text}
      />
      <Caption>
        {t(`deposit.basis.${forecast.basis}`, {
          yearlyKwh: forecast.yearlyKwh,
          count: forecast.basisDayCount,
        })}
      </Caption>
      {deposit.nextDebitDate && (
        <Button
          variant="outlined"
          label={t('home.forecast.adjust')}
          onPress={() => navigation.navigate('Billing', { tab: 'overview' })}
        />
      )}
    </SectionCard>
  );
}
