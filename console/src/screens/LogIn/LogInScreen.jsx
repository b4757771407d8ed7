import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestLoginCode } from '../../api/auth.js';
import LanguageSwitch from '../../components/LanguageSwitch.jsx';
import CodeForm from './CodeForm.jsx';
import EmailForm from './EmailForm.jsx';
import './logIn.css';

export default function LogInScreen() {
  const { t, i18n } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode() {
    await requestLoginCode({ email, language: i18n.language });
    setIsCodeSent(true);
  }

  return (
    <main className="log-in">
      <LanguageSwitch />
      <img
        src="/assets/logo.svg"
        alt={t('common.brand')}
        width="72"
        height="72"
      />
      <h1>{t('logIn.title')}</h1>
      <p>{t('logIn.tagline')}</p>
      {isCodeSent ? (
        <CodeForm
          email={email}
          requestCode={requestCode}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailForm
          email={email}
          onChange={setEmail}
          requestCode={requestCode}
        />
      )}
    </main>
  );
}
