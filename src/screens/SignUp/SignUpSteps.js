import { getSuggestedStartDate } from '@arnika/domain';
import { useEffect, useState } from 'react';
import { createContract } from '../../api/contracts';
import { createIdempotencyKey } from '../../api/idempotency';
import { getToday } from '../../stores/clock';
import { useIsLoggedIn } from '../../stores/session';
import { showFormError } from '../../utils/showFormError';
import { useUnsavedChangesGuard } from '../../utils/useUnsavedChangesGuard';
import { toPaymentDetails } from '../Payments/paymentForm';
import DetailsStep from './DetailsStep';
import PaymentStep from './PaymentStep';
import QuoteStep from './QuoteStep';
import SummaryStep from './SummaryStep';
import { useSignUpForms } from './useSignUpForms';
import VerificationStep from './VerificationStep';

function prefillField(form, name, value) {
  if (form.getValues(name) === '') {
    form.setValue(name, value);
  }
}

/** The step that has the field of a 422, and the error as its form names it; or null. */
function locateFieldError(forms, { status, field: path, message }) {
  if (status !== 422 || !path) {
    return null;
  }
  const field = path.replace('paymentMethod.', '');
  const step = Object.keys(forms).find(
    name => forms[name].getValues(field) !== undefined,
  );
  return step ? { step, error: { status, field, message } } : null;
}

/** Calls onOrdered({ contract, depositEur }) once the order is placed. */
export default function SignUpSteps({ referralCode, onOrdered }) {
  const forms = useSignUpForms(referralCode);
  const isLoggedIn = useIsLoggedIn();
  const [step, setStep] = useState('quote');
  // The quote that the customer continued with, and the request that it answers.
  const [offer, setOffer] = useState(null);
  const [fieldError, setFieldError] = useState(null);
  const [idempotencyKey] = useState(createIdempotencyKey);
  useUnsavedChangesGuard(forms.details.formState.isDirty);

  // The field can take the focus only after its step has mounted.
  useEffect(() => {
    if (fieldError) {
      showFormError(forms[fieldError.step], fieldError.error);
    }
  }, [forms, fieldError]);

  function showDetails(acceptedOffer) {
    setOffer(acceptedOffer);
    prefillField(forms.details, 'startDate', getSuggestedStartDate(getToday()));
    setStep('details');
  }

  function showPayment({ name }) {
    prefillField(forms.payment, 'accountHolder', name);
    setStep('payment');
  }

  function getOrder() {
    return {
      ...offer.request,
      ...forms.details.getValues(),
      paymentMethod: toPaymentDetails(forms.payment.getValues()),
      quotedPrices: offer.quote,
      referralCode: forms.summary.getValues('referralCode'),
    };
  }

  async function placeOrder() {
    try {
      const contract = await createContract(getOrder(), idempotencyKey);
      onOrdered({ contract, depositEur: offer.quote.depositEur });
    } catch (error) {
      const locatedError = locateFieldError(forms, error);
      if (!locatedError) {
        throw error;
      }
      setStep(locatedError.step);
      setFieldError(locatedError);
    }
  }

  if (step === 'quote') {
    return (
      <QuoteStep
        form={forms.quote}
        referralCode={referralCode}
        onContinue={showDetails}
      />
    );
  }
  if (step === 'details') {
    return (
      <DetailsStep
        form={forms.details}
        postcode={offer.request.postcode}
        onBack={() => setStep('quote')}
        onContinue={showPayment}
      />
    );
  }
  if (step === 'payment') {
    return (
      <PaymentStep
        form={forms.payment}
        depositEur={offer.quote.depositEur}
        startDate={forms.details.getValues('startDate')}
        onBack={() => setStep('details')}
        onContinue={() => setStep('email')}
      />
    );
  }
  // The session can also begin through the e-mail's link, so it ends this step.
  if (!isLoggedIn) {
    return (
      <VerificationStep form={forms.email} onBack={() => setStep('payment')} />
    );
  }
  return (
    <SummaryStep
      form={forms.summary}
      order={getOrder()}
      quote={offer.quote}
      onEdit={setStep}
      onOrder={placeOrder}
    />
  );
}
