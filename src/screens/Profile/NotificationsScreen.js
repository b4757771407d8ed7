import { useTranslation } from 'react-i18next';
import {
  fetchNotificationSettings,
  saveNotificationSettings,
} from '../../api/profile';
import {
  Caption,
  Card,
  ResourceView,
  Screen,
  SectionTitle,
  StaleNotice,
  SwitchRow,
} from '../../components';
import { useIsOnline } from '../../stores/connectivity';
import { setResource } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import { useResource } from '../../stores/useResource';
import { useAsyncAction } from '../../utils/useAsyncAction';
import PriceAlertSettingsRow from '../Prices/PriceAlertSettingsRow';

const RESOURCE_KEY = 'notificationSettings';

function getReminderAvailability(contract) {
  if (!contract || contract.status === 'ended') {
    return 'noContract';
  }
  return contract.meterType === 'smart' ? 'smartMeter' : 'available';
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const settings = useResource(RESOURCE_KEY, fetchNotificationSettings);
  const availability = getReminderAvailability(useHome().data?.contract);
  const isAvailable = availability === 'available';
  const isOnline = useIsOnline();

  const [saveReminder, isSaving] = useAsyncAction(
    async readingReminderEnabled =>
      setResource(
        RESOURCE_KEY,
        await saveNotificationSettings({ readingReminderEnabled }),
      ),
  );

  return (
    <Screen
      title={t('profile.notifications.title')}
      onRefresh={settings.refresh}
    >
      <StaleNotice resource={settings} />
      <SectionTitle title={t('profile.notifications.phoneSection')} />
      <PriceAlertSettingsRow />
      <SectionTitle title={t('profile.notifications.emailSection')} />
      <ResourceView resource={settings} skeletonHeights={[74]} isNoticeHidden>
        {({ readingReminderEnabled }) => (
          <Card>
            <SwitchRow
              label={t('profile.notifications.reminder')}
              caption={t(
                `profile.notifications.reminderCaption.${availability}`,
              )}
              value={readingReminderEnabled && isAvailable}
              isDisabled={!isAvailable || isSaving || !isOnline}
              onChange={saveReminder}
            />
          </Card>
        )}
      </ResourceView>
      <Caption>{t('profile.notifications.mandatoryNote')}</Caption>
    </Screen>
  );
}
