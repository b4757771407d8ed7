import { validateVoucherAmount, VOUCHER_VALID_DAY_COUNT } from '@arnika/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createIdempotencyKey } from '../../api/idempotency';
import { createVoucher } from '../../api/rewards';
import { Button, Caption, FormTextField } from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { invalidateResources } from '../../stores/resourceCache';
import { showToast } from '../../utils/toasts';
import { useFormSubmit } from '../../utils/useFormSubmit';

export default function VoucherForm({ balanceEur, onCreated }) {
  const { t } = useTranslation();
  const { formatNumber, parseDecimalInput } = useFormat();
  const [formKey, setFormKey] = useState(createIdempotencyKey);
  const form = useForm({
    defaultValues: { amountEur: formatNumber(balanceEur, 2) },
  });
  const amountEur = parseDecimalInput(form.watch('amountEur'));
  const isAmountValid = validateVoucherAmount(amountEur, balanceEur) === null;

  const [submitForm, isSubmitting] = useFormSubmit(form, async () => {
    // Retrying an amount repeats its request; another amount is a new request.
    await createVoucher(amountEur, `${formKey}:${amountEur}`);
    setFormKey(createIdempotencyKey());
    await invalidateResources('wallet');
    showToast(t('wallet.form.created'));
    onCreated();
  });

  return (
    <>
      <FormTextField
        form={form}
        name="amountEur"
        validate={text =>
          validateVoucherAmount(parseDecimalInput(text), balanceEur)
        }
        label={t('wallet.form.amount')}
        hint={t('wallet.form.limit', { balanceEur })}
        unit="€"
        isLarge
        keyboardType="decimal-pad"
        autoComplete="off"
        maxLength={12}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Caption>
        {t('wallet.form.rules', { dayCount: VOUCHER_VALID_DAY_COUNT })}
      </Caption>
      <Button
        label={
          isAmountValid
            ? t('wallet.form.submitAmount', { amountEur })
            : t('wallet.form.submit')
        }
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
