import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import '../../../src/i18n';
import { PlatformProvider } from '../../../src/platform/PlatformContext';
import { createFakePlatform } from '../../helpers/createFakePlatform';

/** Renders one component with the app's providers, but without a server. */
export function renderComponent(element) {
  const platform = createFakePlatform();
  return render(element, {
    wrapper: ({ children }) => (
      <PlatformProvider platform={platform}>
        <NavigationContainer>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
      </PlatformProvider>
    ),
  });
}
