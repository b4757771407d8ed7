import { addDays } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import {
  Figure,
  HeroCard,
  KeyValueRow,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';

// By the status that the contract gets: the key of each text, with its icon.
const CONSEQUENCES = {
  cancelled: {
    finalInvoice: 'receipt-text-outline',
    defaultSupplier: 'power-plug-outline',
  },
  ended: { noCost: 'cash-off', previousSupplier: 'swap-horizontal' },
};

/** What a termination `{ status, endDate }` means for the customer. */
export default function TerminationSummary({
  customer,
  contract,
  termination: { status, endDate },
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const values = {
    ...contract,
    email: customer.email,
    readingDate: addDays(endDate, 1),
  };
  const needsReading =
    status === 'cancelled' && contract.meterType === 'standard';
  const consequences = {
    confirmation: 'email-outline',
    ...(needsReading && { reading: 'counter' }),
    ...CONSEQUENCES[status],
  };

  return (
    <>
      <HeroCard tag={t('profile.termination.endsOn')} tagIcon="calendar-end">
        <Figure
          isOnDark
          variant="headline"
          value={
            status === 'ended'
              ? t('profile.termination.immediately')
              : formatDate(endDate, 'longDate')
          }
        />
        <KeyValueRow
          isOnDark
          label={t('profile.termination.name')}
          value={customer.name}
        />
        <KeyValueRow
          isOnDark
          label={t('profile.contract.number')}
          value={contract.contractNumber}
        />
        <KeyValueRow
          isOnDark
          label={t('signUp.details.addressCard')}
          value={contract.street}
        />
      </HeroCard>
      <SectionTitle title={t('profile.termination.nextSteps')} />
      <ListGroup>
        {Object.entries(consequences).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`profile.termination.consequences.${key}.title`)}
            caption={t(
              `profile.termination.consequences.${key}.caption`,
              values,
            )}
          />
        ))}
      </ListGroup>
    </>
  );
}
