import { useTranslation } from 'react-i18next';
import { useSession } from '../../stores/session.js';
import { useAsyncAction } from '../../utils/useAsyncAction.js';
import LogInCard from './LogInCard.jsx';
import LogInField from './LogInField.jsx';

export default function EmailForm({ email, onChange, requestCode }) {
  const { t } = useTranslation();
  const hasExpired = useSession(session => session.hasExpired);
  const { runAction, isRunning, error } = useAsyncAction(requestCode);

  return (
    <LogInCard
      title={t('logIn.emailTitle')}
      hint={t('logIn.emailHint')}
      submitLabel={t('logIn.requestCode')}
      isSubmitting={isRunning}
      onSubmit={runAction}
    >
      {hasExpired && (
        <p className="banner tone-info" role="status">
          <span>{t('logIn.expired')}</span>
        </p>
      )}
      <LogInField
        label={t('logIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        spellCheck={false}
        value={email}
        error={error}
        onChange={onChange}
      />
    </LogInCard>
  );
}
