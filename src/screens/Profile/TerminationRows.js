import {
  getWithdrawalDeadline,
  isCancellable,
  isWithdrawable,
} from '@arnika/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import { useToday } from '../../stores/clock';

/** The ways out that the contract has today. BGB §312k and §356a want them easy to find. */
export default function TerminationRows({ contract }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWithdraw = isWithdrawable(contract, useToday());
  const canCancel = isCancellable(contract);
  if (!canWithdraw && !canCancel) {
    return null;
  }

  return (
    <ListGroup>
      {canWithdraw && (
        <ListRow
          icon="undo-variant"
          title={t('profile.withdrawal.title')}
          caption={t('profile.withdrawal.caption', {
            deadline: getWithdrawalDeadline(contract),
          })}
          onPress={() =>
            navigation.navigate('TerminateContract', { reason: 'withdrawal' })
          }
        />
      )}
      {canCancel && (
        <ListRow
          icon="file-cancel-outline"
          title={t('profile.cancellation.title')}
          caption={t('profile.cancellation.caption')}
          onPress={() =>
            navigation.navigate('TerminateContract', { reason: 'cancellation' })
          }
        />
      )}
    </ListGroup>
  );
}
