import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, sizes, spacing } from '../constants';
import Banner from './Banner';

// A toast appears below the title bar, so that the back button stays visible.
const TITLE_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

function renderToast({ type, text1, isVisible }) {
  // The library keeps the last toast mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Banner tone={type} message={text1} style={styles.shadow} />
    </View>
  );
}

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

/** Shows the messages of showToast. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + TITLE_BAR_HEIGHT} />
  );
}

const styles = StyleSheet.create({
  toast: {
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
    width: '100%',
  },
  shadow: { boxShadow: `0 4px 16px -4px ${colors.backdrop}` },
});
