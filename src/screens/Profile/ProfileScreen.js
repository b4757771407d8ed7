import { useTranslation } from 'react-i18next';
import { LanguageSwitch, ListGroup, ListRow, Screen } from '../../components';
import { colors } from '../../constants';
import { confirmLogOut } from '../Auth/confirmLogOut';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Profile')}>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('common.language')}
          trailing={<LanguageSwitch />}
        />
        <ListRow
          icon="logout"
          tone="error"
          title={t('auth.logOut.label')}
          titleColor={colors.error}
          onPress={confirmLogOut}
        />
      </ListGroup>
    </Screen>
  );
}
