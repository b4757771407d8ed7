import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListRow,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../components';
import { useConfig } from '../../stores/useConfig';
import DeviceBenefits from './DeviceBenefits';
import { useVendorSignIn } from './useVendorSignIn';

function VendorRow({ vendor }) {
  const { t } = useTranslation();
  const signInProps = useVendorSignIn(vendor);
  return (
    <ListRow
      icon="link-variant"
      title={vendor.name}
      caption={t('devices.connect.vendorCaption', { vendorName: vendor.name })}
      {...signInProps}
    />
  );
}

export default function ConnectDeviceScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <Screen title={t('devices.connect.title')} onRefresh={config.refresh}>
      <ResourceView resource={config} skeletonHeights={[70, 70]}>
        {({ deviceVendors }) => (
          <>
            <SectionTitle title={t('devices.connect.chooseVendor')} />
            {deviceVendors.map(vendor => (
              <VendorRow key={vendor.id} vendor={vendor} />
            ))}
            <Banner
              icon="lock-outline"
              message={t('devices.connect.privacy')}
            />
            <SectionTitle title={t('devices.connect.benefits')} />
            <DeviceBenefits />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
