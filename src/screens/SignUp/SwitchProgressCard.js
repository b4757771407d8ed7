import { countDays } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { SectionCard, StepTimeline } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useToday } from '../../stores/clock';

function listRemainingSteps(t, contract, today) {
  const { confirmedAt, startDate, terminationReason, rejectionNote } = contract;
  if (terminationReason === 'rejection') {
    return [
      {
        title: t('signUp.switch.rejected'),
        caption: rejectionNote ?? t('signUp.switch.rejectedCaption'),
        status: 'failed',
      },
    ];
  }
  if (!confirmedAt) {
    return [
      {
        title: t('signUp.switch.waiting'),
        caption: t('signUp.switch.waitingCaption'),
        status: 'current',
      },
      {
        title: t('signUp.switch.supply'),
        caption: t('signUp.switch.plannedFor', { startDate }),
        status: 'upcoming',
      },
    ];
  }
  const count = Math.max(countDays(today, startDate), 0);
  return [
    {
      title: t('signUp.switch.confirmed'),
      caption: t('signUp.switch.confirmedCaption', { confirmedAt }),
      status: 'done',
    },
    {
      title: t('signUp.switch.supply'),
      caption: t('signUp.switch.startsIn', { startDate, count }),
      status: 'current',
    },
  ];
}

/** The steps of a pending or rejected switch; nothing for any other contract. */
export default function SwitchProgressCard({ contract }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (
    contract.status !== 'pending_switch' &&
    contract.terminationReason !== 'rejection'
  ) {
    return null;
  }

  const steps = [
    {
      title: t('signUp.switch.ordered'),
      caption: formatDate(contract.createdAt, 'longDate'),
      status: 'done',
    },
    {
      title: t('signUp.switch.noticeSent'),
      caption: contract.previousSupplier,
      status: 'done',
    },
    ...listRemainingSteps(t, contract, today),
  ];
  return (
    <SectionCard icon="swap-horizontal" title={t('signUp.switch.title')}>
      <StepTimeline steps={steps} />
    </SectionCard>
  );
}
