import { useTranslation } from 'react-i18next';
import { AppText, ResourceView, Screen } from '../../components';
import { useHome } from '../../stores/useHome';

export default function HomeScreen() {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <Screen title={t('common.tabs.Home')} onRefresh={home.refresh}>
      <ResourceView resource={home}>
        {({ customer }) => <AppText variant="title">{customer.name}</AppText>}
      </ResourceView>
    </Screen>
  );
}
