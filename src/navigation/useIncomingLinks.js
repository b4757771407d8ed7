import { normalizeEmail } from '@arnika/domain';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import i18n from '../i18n';
import { logIn } from '../stores/authentication';
import { requestConfirmation } from '../stores/confirmation';
import { useSession } from '../stores/session';
import { showErrorToast, showToast } from '../utils/toasts';
import { navigationRef } from './navigationRef';
import { parseLink } from './parseLink';

// Anyone can send a link, so it never replaces a session without a question.
async function offerAccountSwitch(currentEmail, { email, code }) {
  if (normalizeEmail(email) === currentEmail) {
    showToast(i18n.t('auth.link.alreadyLoggedIn'), 'info');
    return;
  }
  const isConfirmed = await requestConfirmation({
    icon: 'account-switch-outline',
    title: i18n.t('auth.link.switchTitle'),
    message: i18n.t('auth.link.switchMessage', { currentEmail, email }),
    confirmLabel: i18n.t('auth.link.switchConfirm'),
  });
  if (isConfirmed) {
    await logIn({ email, code }).catch(showErrorToast);
  }
}

function openLink(url) {
  const route = parseLink(url);
  const { customer } = useSession.getState();
  if (route?.name === 'LogIn' && customer) {
    offerAccountSwitch(customer.email, route.params);
  } else if (route) {
    navigationRef.navigate(route.name, route.params);
  }
}

/** Opens the link that launched the app, and those that arrive while it runs. */
export function useIncomingLinks(isNavigationReady) {
  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [isNavigationReady]);
}
