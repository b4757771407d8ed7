import { useTranslation } from 'react-i18next';
import { requestLoginCode } from '../../api/auth';
import { CodeForm, TextButton } from '../../components';
import { logIn } from '../../stores/authentication';
import LogInCard from './LogInCard';

export default function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  return (
    <>
      <LogInCard
        icon="email-fast-outline"
        title={t('auth.code.title')}
        message={t('auth.code.message', { email })}
      >
        <CodeForm
          submitLabel={t('auth.logIn')}
          onSubmit={code => logIn({ email, code })}
          onResend={() => requestLoginCode(email)}
        />
      </LogInCard>
      <TextButton label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
