import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useUnreadCount } from './useUnreadCount';

/** Opens the chat from a dark header. */
export default function ChatButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="chat-outline"
      variant="onDark"
      label={t('chat.open', { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Chat')}
    />
  );
}
