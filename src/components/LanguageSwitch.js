import { LANGUAGES } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../stores/language';
import SegmentedPills from './SegmentedPills';

export default function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  return (
    <SegmentedPills
      label={t('common.language')}
      options={LANGUAGES.map(language => ({
        value: language,
        label: language.toUpperCase(),
        accessibilityLabel: t('common.languageName', { lng: language }),
      }))}
      value={i18n.language}
      onChange={chooseLanguage}
    />
  );
}
