import { toBerlinDate } from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/useFormat';
import { getToday } from '../stores/clock';
import { useIsOnline } from '../stores/connectivity';
import Banner from './Banner';

const REASON_ICONS = {
  offline: 'wifi-off',
  failed: 'cloud-alert-outline',
  slow: 'timer-sand',
};

function getStaleReason({ error, isSlow }, isOnline) {
  if (!isOnline || error?.isNetworkError) {
    return 'offline';
  }
  if (error) {
    return 'failed';
  }
  return isSlow ? 'slow' : null;
}

/**
 * Says when a resource was last updated, while it can't be refreshed promptly.
 * offlineNote is a sentence that follows while the phone is offline.
 */
export default function StaleNotice({ resource, offlineNote, style }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const reason = getStaleReason(resource, useIsOnline());
  const { updatedAt } = resource;
  if (reason === null || updatedAt === null) {
    return null;
  }

  const isToday = toBerlinDate(updatedAt) === getToday();
  const time = formatDate(updatedAt, isToday ? 'time' : 'dateTime');
  const message = t(`common.stale.${reason}`, { time });
  const hasNote = reason === 'offline' && Boolean(offlineNote);
  return (
    <Banner
      icon={REASON_ICONS[reason]}
      message={hasNote ? `${message}. ${offlineNote}` : message}
      style={style}
    />
  );
}
