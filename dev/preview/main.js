import { AccessibilityInfo, AppRegistry, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../App.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import previewPlatform from './platform/previewPlatform.js';
import './preview.css';

// preview.css draws a camera cut-out and a home indicator into these insets.
const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

// BottomSheetTextInput calls this, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Sheet calls this, and react-native-web lacks it.
AccessibilityInfo.sendAccessibilityEvent = () => {};

// Browser tests and screenshot scenes open screens through this.
window.navigationRef = navigationRef;

function PreviewApp() {
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App platform={previewPlatform} />
    </SafeAreaInsetsContext>
  );
}

AppRegistry.registerComponent('Arnika', () => PreviewApp);
AppRegistry.runApplication('Arnika', {
  rootTag: document.getElementById('root'),
});
