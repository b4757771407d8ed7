import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import nativePlatform from './src/platform/nativePlatform';

function NativeApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={nativePlatform} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => NativeApp);
