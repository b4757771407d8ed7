import { calculateProjectedBalanceEur, isLargeShortfall } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDeposit } from '../../api/deposit';
import {
  Banner,
  Button,
  Caption,
  KeyValueRow,
  Stepper,
} from '../../components';
import { colors } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources } from '../../stores/resourceCache';
import { showErrorToast, showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import DepositPresets from './DepositPresets';
import DepositSlider from './DepositSlider';
import { describeBalance } from './describeBalance';

function handleSaveError(error) {
  showErrorToast(error);
  // New readings may have moved the limits.
  invalidateResources('home');
}

export default function DepositForm({ deposit, forecast }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const isOnline = useIsOnline();
  const [draftEur, setDraftEur] = useState(null);

  const { minEur, maxEur, nextDebitDate } = deposit;
  // The saved deposit can lie outside limits that have moved since.
  const amountEur =
    draftEur === null
      ? deposit.amountEur
      : Math.min(Math.max(draftEur, minEur), maxEur);
  const balanceEur = calculateProjectedBalanceEur(forecast, amountEur);
  const projectionLabel = t('deposit.projection', {
    date: forecast.yearEndDate,
  });
  const debit = { amountEur, date: nextDebitDate };
  const controlProps = { deposit, amountEur, onChange: setDraftEur };

  const [submitDeposit, isSaving] = useAsyncAction(async () => {
    await saveDeposit(amountEur);
    await invalidateResources();
    setDraftEur(null);
    showToast(t('deposit.saved', debit));
  }, handleSaveError);

  return (
    <>
      <Stepper
        label={t('deposit.name')}
        variant="display"
        value={amountEur}
        min={minEur}
        max={maxEur}
        formatValue={formatWholeEur}
        onChange={setDraftEur}
      />
      {minEur < maxEur && <DepositSlider {...controlProps} />}
      <DepositPresets {...controlProps} />
      {isLargeShortfall(balanceEur) ? (
        <Banner
          tone="warning"
          title={projectionLabel}
          message={t('deposit.shortfallWarning', {
            amountEur,
            shortfallEur: -balanceEur,
          })}
        />
      ) : (
        <KeyValueRow
          label={projectionLabel}
          value={describeBalance(t, balanceEur)}
          valueColor={balanceEur < 0 ? colors.text : colors.success}
        />
      )}
      {amountEur === minEur && (
        <Banner
          tone="warning"
          message={t('deposit.minimumWarning', { amountEur })}
        />
      )}
      {amountEur === deposit.amountEur ? (
        <Caption>{t('deposit.nextDeposit', debit)}</Caption>
      ) : (
        <Button
          label={t('deposit.save', debit)}
          isBusy={isSaving}
          isDisabled={!isOnline}
          onPress={submitDeposit}
        />
      )}
    </>
  );
}
