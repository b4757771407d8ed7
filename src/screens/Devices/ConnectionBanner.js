import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useNow } from '../../stores/clock';
import { describeLastSeen } from './deviceDisplay';
import { useVendorSignIn } from './useVendorSignIn';

export default function ConnectionBanner({ device }) {
  const { t } = useTranslation();
  const now = useNow();
  const { vendor, vendorName } = device;
  const signInProps = useVendorSignIn({ id: vendor, name: vendorName });
  const values = { vendorName, lastSeen: describeLastSeen(t, device, now) };

  if (device.needsReconnect) {
    return (
      <Banner
        tone="warning"
        icon="link-variant-off"
        title={t('devices.revoked.title')}
        message={t('devices.revoked.message', values)}
        action={{ label: t('devices.revoked.action'), ...signInProps }}
      />
    );
  }
  return device.online ? null : (
    <Banner
      icon="cloud-off-outline"
      title={t('devices.offline.title')}
      message={t('devices.offline.message', values)}
    />
  );
}
