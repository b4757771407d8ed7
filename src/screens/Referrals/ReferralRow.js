import { REFERRAL_SUPPLY_DAY_COUNT, REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../i18n/useFormat';

const STATUS_STYLES = {
  signed_up: { icon: 'account-clock-outline', tone: 'info' },
  successful: { icon: 'gift-outline', tone: 'warning' },
  cancelled: { icon: 'account-remove-outline', tone: 'neutral' },
};

export default function ReferralRow({ referral, onChooseReward }) {
  const { t } = useTranslation();
  const { formatDate, formatWholeEur } = useFormat();
  const { status, reward, successDate } = referral;
  const title = formatDate(referral.createdAt);

  if (reward) {
    return (
      <ListRow
        accessible
        icon="account-check-outline"
        title={title}
        caption={t(`referrals.rewards.${reward}.received`)}
        status={{
          label: formatWholeEur(REWARD_AMOUNTS_EUR[reward]),
          tone: 'success',
          icon: 'check',
        }}
      />
    );
  }
  const { icon, tone } = STATUS_STYLES[status];
  const captionKey =
    status === 'signed_up' && successDate ? 'confirmed' : status;
  return (
    <ListRow
      accessible
      icon={icon}
      title={title}
      caption={t(`referrals.captions.${captionKey}`, {
        successDate,
        dayCount: REFERRAL_SUPPLY_DAY_COUNT,
      })}
      status={{ label: t(`referrals.statuses.${status}`), tone }}
      onPress={status === 'successful' ? onChooseReward : undefined}
    />
  );
}
