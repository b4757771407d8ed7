import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmationHost from '../components/ConfirmationHost';
import ToastHost from '../components/ToastHost';
import { colors } from '../constants';
import { useSession } from '../stores/session';
import { navigationRef } from './navigationRef';
import RootStack from './RootStack';
import SessionEffects from './SessionEffects';
import { useIncomingLinks } from './useIncomingLinks';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export default function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  const token = useSession(session => session.token);
  useIncomingLinks(isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
      {isReady && token && <SessionEffects key={token} />}
      <ConfirmationHost />
      <ToastHost />
    </NavigationContainer>
  );
}
