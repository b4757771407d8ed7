import { LANGUAGES } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../i18n/index.js';

export default function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <div
      className="language-switch"
      role="group"
      aria-label={t('common.language')}
    >
      {LANGUAGES.map(language => (
        <button
          key={language}
          type="button"
          aria-pressed={language === i18n.language}
          onClick={() => chooseLanguage(language)}
        >
          {language.toUpperCase()}
        </button>
      ))}
    </div>
  );
}
