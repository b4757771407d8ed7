import { useNavigation } from '@react-navigation/native';
import { startVendorSignIn } from '../../api/devices';
import { useIsOnline } from '../../stores/connectivity';
import { useAsyncAction } from '../../utils/useAsyncAction';

/** The props of a control that opens the sign-in of vendor, `{ id, name }`. */
export function useVendorSignIn(vendor) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openSignIn, isBusy] = useAsyncAction(async () => {
    const { authorizationUrl } = await startVendorSignIn(vendor.id);
    navigation.navigate('VendorSignIn', {
      vendorName: vendor.name,
      authorizationUrl,
    });
  });
  return { onPress: openSignIn, isDisabled: isBusy || !isOnline };
}
