import { useTranslation } from 'react-i18next';
import { createStoreUrl } from '../../api/rewards';
import { Screen, SignedWebPage } from '../../components';

export default function StoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('store.title')} isScrollable={false}>
      <SignedWebPage createUri={createStoreUrl} title={t('store.title')} />
    </Screen>
  );
}
