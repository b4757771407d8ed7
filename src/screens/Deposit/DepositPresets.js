import { validateDeposit } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '../../components';
import { useFormat } from '../../i18n/useFormat';

/** The recommended and the break-even deposit, where the limits allow them. */
export default function DepositPresets({ deposit, amountEur, onChange }) {
  const { t } = useTranslation();
  const { formatWholeEur } = useFormat();
  const { recommendedEur, breakEvenEur, maxEur } = deposit;

  function createOption(caption, presetEur) {
    const title = formatWholeEur(presetEur);
    return {
      value: Math.min(presetEur, maxEur),
      caption,
      title,
      accessibilityLabel: `${caption} ${title}`,
    };
  }

  const options = [createOption(t('deposit.recommended'), recommendedEur)];
  if (
    breakEvenEur !== options[0].value &&
    validateDeposit(breakEvenEur, deposit) === null
  ) {
    options.push(createOption(t('deposit.breakEven'), breakEvenEur));
  }
  return (
    <OptionTiles
      label={t('deposit.presets')}
      options={options}
      value={amountEur}
      onChange={onChange}
    />
  );
}
