import { useTranslation } from 'react-i18next';
import {
  AppText,
  HeroCard,
  KeyValueRow,
  ResourceView,
  Screen,
  SectionCard,
} from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useHome } from '../../stores/useHome';
import { getSettlementState } from '../Billing/getSettlementState';
import PriceRows from '../SignUp/PriceRows';
import SwitchProgressCard from '../SignUp/SwitchProgressCard';
import ContractStatusPill from './ContractStatusPill';
import TerminationRows from './TerminationRows';

/** The contract's dates so far, as [key of its label, date]. */
function listDates(contract) {
  const { createdAt, startDate, endDate, terminatedAt, terminationReason } =
    contract;
  const hasSupply = getSettlementState(contract) !== 'neverSupplied';
  return [
    ['ordered', createdAt],
    ['start', hasSupply && startDate],
    [terminationReason, terminatedAt],
    ['end', hasSupply && endDate],
  ].filter(([, date]) => date);
}

function ContractDetails({ contract }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <HeroCard
        tag={t('auth.welcome.renewable')}
        tagIcon="wind-turbine"
        trailing={<ContractStatusPill contract={contract} />}
      >
        <AppText variant="headline" color={colors.textOnDark}>
          {t(`signUp.options.${contract.tariff}.title`)}
        </AppText>
        <PriceRows prices={contract} />
      </HeroCard>
      <SwitchProgressCard contract={contract} />
      <SectionCard
        icon="file-document-outline"
        title={t('profile.contractSection')}
      >
        <KeyValueRow
          label={t('profile.contract.number')}
          value={contract.contractNumber}
        />
        {listDates(contract).map(([key, date]) => (
          <KeyValueRow
            key={key}
            label={t(`profile.contract.dates.${key}`)}
            value={formatDate(date)}
          />
        ))}
      </SectionCard>
      <SectionCard icon="home-outline" title={t('signUp.details.addressCard')}>
        <AppText isBold>{contract.address}</AppText>
        <KeyValueRow
          label={t('profile.contract.meter')}
          value={t(`signUp.options.${contract.meterType}.title`)}
        />
        <KeyValueRow
          label={t('signUp.details.meterNumber')}
          value={contract.meterNumber}
        />
        {contract.marketLocationId && (
          <KeyValueRow
            label={t('profile.contract.marketLocationId')}
            value={contract.marketLocationId}
          />
        )}
      </SectionCard>
      <TerminationRows contract={contract} />
    </>
  );
}

export default function ContractScreen() {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('profile.contract.title')} onRefresh={home.refresh}>
      <ResourceView resource={home}>
        {({ contract }) => <ContractDetails contract={contract} />}
      </ResourceView>
    </Screen>
  );
}
