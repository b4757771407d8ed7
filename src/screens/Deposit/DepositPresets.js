import { validateDeposit } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedPills } from '../../components';

/** The recommended and the break-even deposit, where the limits allow them. */
export default function DepositPresets({ deposit, amountEur, onChange }) {
  const { t } = useTranslation();
  const { recommendedEur, breakEvenEur, maxEur } = deposit;
  const options = [
    {
      value: Math.min(recommendedEur, maxEur),
      label: t('deposit.recommended', { amountEur: recommendedEur }),
    },
  ];
  if (
    breakEvenEur !== options[0].value &&
    validateDeposit(breakEvenEur, deposit) === null
  ) {
    options.push({
      value: breakEvenEur,
      label: t('deposit.breakEven', { amountEur: breakEvenEur }),
    });
  }
  return (
    <SegmentedPills
      label={t('deposit.presets')}
      options={options}
      value={amountEur}
      onChange={onChange}
    />
  );
}
