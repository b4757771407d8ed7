import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../components';
import { useHome } from '../../stores/useHome';
import DepositForm from './DepositForm';

/** Renders nothing once no deposit is left to debit. */
export default function DepositCard() {
  const { t } = useTranslation();
  const { data: home } = useHome();
  if (!home?.deposit?.nextDebitDate) {
    return null;
  }
  return (
    <SectionCard title={t('deposit.title')} icon="calendar-sync-outline">
      <DepositForm deposit={home.deposit} forecast={home.forecast} />
    </SectionCard>
  );
}
