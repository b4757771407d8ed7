import { LEGAL_PAGE_NAMES } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  LanguageSwitch,
  ListGroup,
  ListRow,
  ResourceView,
  Screen,
  SectionTitle,
  StaleNotice,
} from '../../components';
import { colors } from '../../constants';
import { useCustomer } from '../../stores/session';
import { useHome } from '../../stores/useHome';
import { confirmLogOut } from '../Auth/confirmLogOut';
import { useUnreadCount } from '../Chat/useUnreadCount';
import ContractMenu from './ContractMenu';
import ExportDataRow from './ExportDataRow';
import ProfileHeader from './ProfileHeader';

const LEGAL_PAGE_ICONS = {
  terms: 'scale-balance',
  withdrawal: 'file-undo-outline',
  privacy: 'shield-lock-outline',
  imprint: 'office-building-outline',
};

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const customer = useCustomer();
  const home = useHome();
  const unreadCount = useUnreadCount();

  return (
    <Screen
      title={t('common.tabs.Profile')}
      topContent={
        customer && (
          <ProfileHeader customer={customer} contract={home.data?.contract} />
        )
      }
      onRefresh={home.refresh}
    >
      <StaleNotice resource={home} />
      <ListGroup>
        <ListRow
          icon="account-outline"
          title={t('profile.personalData.title')}
          caption={t('profile.personalData.caption')}
          onPress={() => navigation.navigate('PersonalData')}
        />
        <ListRow
          icon="translate"
          title={t('common.language')}
          trailing={<LanguageSwitch />}
        />
        <ListRow
          icon="bell-outline"
          title={t('profile.notifications.title')}
          caption={t('profile.notifications.caption')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon="chat-outline"
          title={t('profile.support.title')}
          caption={t('profile.support.caption', { count: unreadCount })}
          trailing={unreadCount > 0 && <Badge count={unreadCount} />}
          onPress={() => navigation.navigate('Chat')}
        />
      </ListGroup>

      <SectionTitle title={t('profile.contractSection')} />
      <ResourceView resource={home} skeletonHeights={[132]} isNoticeHidden>
        {({ contract }) => <ContractMenu contract={contract} />}
      </ResourceView>

      <SectionTitle title={t('profile.dataSection')} />
      <ListGroup>
        <ExportDataRow />
        <ListRow
          icon="account-remove-outline"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>

      <SectionTitle title={t('profile.legal.title')} />
      <ListGroup>
        {LEGAL_PAGE_NAMES.map(name => (
          <ListRow
            key={name}
            icon={LEGAL_PAGE_ICONS[name]}
            title={t(`profile.legal.pages.${name}`)}
            onPress={() => navigation.navigate('Legal', { name })}
          />
        ))}
      </ListGroup>

      <ListRow
        icon="logout"
        tone="error"
        title={t('auth.logOut.label')}
        titleColor={colors.error}
        onPress={confirmLogOut}
      />
    </Screen>
  );
}
