import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ErrorBoundary from './src/components/ErrorBoundary';
import { colors } from './src/constants';
import AppNavigation from './src/navigation/AppNavigation';
import { PlatformProvider } from './src/platform/PlatformContext';
import { useStartup } from './src/startup';

/** The entry point passes the AppPlatform and provides the safe-area insets. */
export default function App({ platform }) {
  const isReady = useStartup(platform);
  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformProvider platform={platform}>
        <ErrorBoundary>{isReady && <AppNavigation />}</ErrorBoundary>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour, shown while storage is read.
  root: { backgroundColor: colors.navy, flex: 1 },
});
