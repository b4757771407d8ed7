import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveApiUrl } from '../../api/client';
import { finishVendorSignIn } from '../../api/devices';
import { EmptyState, Screen, WebPage } from '../../components';
import { translateError } from '../../i18n/errorMessages';
import { openTab } from '../../navigation/navigationRef';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { setCachedDevices } from './deviceResources';

// Sent by server/public/device-callback.js. A vendor's pages may post messages too.
const CALLBACK_PREFIX = 'device-callback:';

export default function VendorSignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { vendorName, authorizationUrl } = route.params;
  const [errorMessage, setErrorMessage] = useState(null);

  const [handleCallback, isConnecting] = useAsyncAction(
    async callbackJson => {
      const { state, code } = JSON.parse(callbackJson);
      if (!code) {
        setErrorMessage(t('devices.connect.denied', { vendorName }));
        return;
      }
      setCachedDevices(await finishVendorSignIn({ state, code }));
      showToast(t('devices.connect.connected', { vendorName }));
      openTab('Devices');
    },
    error => setErrorMessage(translateError(error)),
  );

  function handleMessage(message) {
    if (message.startsWith(CALLBACK_PREFIX)) {
      handleCallback(message.slice(CALLBACK_PREFIX.length));
    }
  }

  if (errorMessage) {
    return (
      <Screen title={vendorName}>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('devices.connect.failed')}
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={vendorName} isScrollable={false}>
      {isConnecting ? (
        <EmptyState
          icon="link-variant"
          title={t('devices.connect.connecting')}
          message={t('devices.connect.fetching', { vendorName })}
        />
      ) : (
        <WebPage
          uri={resolveApiUrl(authorizationUrl)}
          title={t('devices.connect.vendorCaption', { vendorName })}
          onMessage={handleMessage}
        />
      )}
    </Screen>
  );
}
