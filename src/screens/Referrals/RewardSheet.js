import { REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseReward } from '../../api/rewards';
import { Button, Caption, OptionCard, Sheet } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';

/** Open while referralId is not null. No reward is preselected, because the choice is final. */
export default function RewardSheet({ referralId, onClose }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const isOnline = useIsOnline();
  const [selectedReward, setSelectedReward] = useState(null);

  function closeSheet() {
    setSelectedReward(null);
    onClose();
  }

  function handleError(error) {
    showErrorToast(error);
    // The reward was chosen on another phone, or by a request whose answer was lost.
    if (error.status === 409) {
      invalidateResources('referrals');
      closeSheet();
    }
  }

  const [confirmReward, isSaving] = useAsyncAction(async () => {
    await chooseReward(referralId, selectedReward);
    await invalidateResources('referrals');
    showToast(
      t(`referrals.rewards.${selectedReward}.added`, {
        amountEur: REWARD_AMOUNTS_EUR[selectedReward],
      }),
    );
    closeSheet();
  }, handleError);

  return (
    <Sheet
      isOpen={referralId !== null}
      title={t('referrals.choice.title')}
      onClose={closeSheet}
    >
      {Object.entries(REWARD_AMOUNTS_EUR).map(([reward, amountEur]) => (
        <OptionCard
          key={reward}
          icon={
            reward === 'store' ? 'shopping-outline' : 'file-document-outline'
          }
          title={formatWholeEur(amountEur)}
          titleVariant="headline"
          caption={t(`referrals.rewards.${reward}.description`)}
          isSelected={reward === selectedReward}
          isDisabled={isSaving}
          onPress={() => setSelectedReward(reward)}
        />
      ))}
      <Caption>
        {t(isOnline ? 'referrals.choice.isFinal' : 'common.errors.network')}
      </Caption>
      <Button
        label={t(
          selectedReward
            ? `referrals.rewards.${selectedReward}.choose`
            : 'referrals.choice.confirm',
        )}
        isDisabled={!selectedReward || !isOnline}
        isBusy={isSaving}
        onPress={confirmReward}
      />
    </Sheet>
  );
}
