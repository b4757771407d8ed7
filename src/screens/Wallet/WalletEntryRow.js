import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';

const REASON_ICONS = {
  referral: 'gift-outline',
  voucher_issued: 'ticket-outline',
  voucher_cancelled: 'undo-variant',
  voucher_expired: 'timer-sand-complete',
  voucher_remainder: 'shopping-outline',
};

export default function WalletEntryRow({ entry }) {
  const { t } = useTranslation();
  const { formatDate, formatEur } = useFormat();
  const isCredit = entry.amountEur > 0;
  return (
    <ListRow
      accessible
      icon={REASON_ICONS[entry.reason]}
      tone={isCredit ? 'success' : 'neutral'}
      title={t(`wallet.reasons.${entry.reason}`)}
      caption={formatDate(entry.createdAt)}
      value={(isCredit ? '+' : '') + formatEur(entry.amountEur)}
      valueColor={isCredit ? colors.success : colors.text}
    />
  );
}
