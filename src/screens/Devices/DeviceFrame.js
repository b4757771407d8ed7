import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ResourceView, Screen } from '../../components';
import ConnectionBanner from './ConnectionBanner';

/**
 * A Screen about one device of useDevice. It renders children() below the
 * device's connection banner, or says that the device has been removed.
 */
export default function DeviceFrame({
  resource,
  device,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={device?.name} onRefresh={resource.refresh} {...screenProps}>
      <ResourceView resource={resource} skeletonHeights={[130, 80, 260]}>
        {() =>
          device ? (
            <>
              <ConnectionBanner device={device} />
              {children()}
            </>
          ) : (
            <EmptyState
              icon="link-variant-off"
              title={t('devices.missing.title')}
              message={t('devices.missing.message')}
              action={{ label: t('common.back'), onPress: navigation.popToTop }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
