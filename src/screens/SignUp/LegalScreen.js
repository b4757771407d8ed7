import { useTranslation } from 'react-i18next';
import { resolveApiUrl } from '../../api/client';
import { Screen, WebPage } from '../../components';

/** The param `name` is one of the domain's LEGAL_PAGE_NAMES. */
export default function LegalScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { name } = route.params;
  return (
    <Screen title={t('profile.legal.title')} isScrollable={false}>
      <WebPage
        title={t(`profile.legal.pages.${name}`)}
        uri={resolveApiUrl(`/legal/${name}?language=${i18n.language}`)}
      />
    </Screen>
  );
}
