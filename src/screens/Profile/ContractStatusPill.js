import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components';

const STATUS_TONES = {
  pending_switch: 'info',
  active: 'success',
  cancelled: 'warning',
  ended: 'neutral',
};

export default function ContractStatusPill({ contract: { status } }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone={STATUS_TONES[status]}
      label={t(`profile.contract.status.${status}`)}
    />
  );
}
