import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyLoginCode } from '../../api/auth.js';
import ErrorBanner from '../../components/ErrorBanner.jsx';
import { beginSession } from '../../stores/session.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';
import LogInCard from './LogInCard.jsx';
import LogInField from './LogInField.jsx';

const CODE_LENGTH = 6;

export default function CodeForm({ email, requestCode, onChangeEmail }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  const verification = useAsyncAction(async enteredCode => {
    try {
      beginSession(await verifyLoginCode({ email, code: enteredCode }));
    } finally {
      setCode('');
    }
  });
  const resending = useAsyncAction(async () => {
    await requestCode();
    setIsResent(true);
  });

  function handleChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && !verification.isRunning) {
      verification.runAction(digits);
    }
  }

  return (
    <LogInCard
      title={t('logIn.codeTitle')}
      hint={isResent ? t('logIn.resent') : t('logIn.codeHint', { email })}
      submitLabel={t('logIn.submit')}
      isSubmitting={verification.isRunning}
      onSubmit={() => verification.runAction(code)}
      footer={
        <div className="log-in-links">
          <button type="button" className="text-button" onClick={onChangeEmail}>
            {t('logIn.changeEmail')}
          </button>
          <button
            type="button"
            className="text-button"
            disabled={resending.isRunning}
            onClick={resending.runAction}
          >
            {t('logIn.resend')}
          </button>
        </div>
      }
    >
      <LogInField
        className="code-input"
        label={t('logIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        placeholder={'•'.repeat(CODE_LENGTH)}
        value={code}
        error={verification.error}
        onChange={handleChange}
      />
      <ErrorBanner error={resending.error} />
    </LogInCard>
  );
}
