import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useCustomer } from '../../stores/session';
import { EMPTY_PAYMENT_VALUES } from '../Payments/paymentForm';

/**
 * One form per step, by the step's name. They outlive their steps, so typed
 * values survive going back, and they are never written to storage.
 */
export function useSignUpForms(referralCode = '') {
  const customer = useCustomer();
  const quote = useForm({
    defaultValues: {
      postcode: '',
      yearlyKwh: '2500',
      meterType: 'standard',
      tariff: 'fixed',
    },
  });
  const details = useForm({
    defaultValues: {
      name: customer?.name ?? '',
      street: '',
      city: '',
      meterNumber: '',
      previousSupplier: '',
      startDate: '',
    },
  });
  const payment = useForm({ defaultValues: EMPTY_PAYMENT_VALUES });
  const email = useForm({ defaultValues: { email: '' } });
  const summary = useForm({
    defaultValues: {
      referralCode,
      isSwitchAuthorized: false,
      isPaymentAuthorized: false,
    },
  });

  // A link can arrive while sign-up is open.
  useEffect(() => {
    summary.setValue('referralCode', referralCode);
  }, [summary, referralCode]);

  return useMemo(
    () => ({ quote, details, payment, email, summary }),
    [quote, details, payment, email, summary],
  );
}
