import i18n from '../../i18n';
import { logOut } from '../../stores/authentication';
import { requestConfirmation } from '../../stores/confirmation';
import { useQueue } from '../../stores/queueItems';

/** Logs out after a question that mentions anything still unsent. */
export async function confirmLogOut() {
  const unsentCount = useQueue.getState().items.length;
  const isConfirmed = await requestConfirmation({
    icon: 'logout',
    title: i18n.t('auth.logOut.title'),
    message:
      unsentCount > 0
        ? i18n.t('auth.logOut.unsentMessage', { count: unsentCount })
        : i18n.t('auth.logOut.message'),
    confirmLabel: i18n.t('auth.logOut.label'),
    isDestructive: true,
  });
  if (isConfirmed) {
    logOut();
  }
}
