import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn, FocusedStatusBar } from '../../components';
import { colors, radii, spacing } from '../../constants';

/** The wheat page with translucent circles behind Welcome and Log in. */
export default function AuthPage({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <FocusedStatusBar barStyle="dark-content" />
      <View style={[StyleSheet.absoluteFill, styles.circles]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.sideCircle]} />
      </View>
      <ScrollView
        testID="screen-body"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <FadeIn
          style={[styles.column, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </FadeIn>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.wheat, flex: 1 },
  circles: { overflow: 'hidden' },
  circle: {
    backgroundColor: colors.overlayOnLight,
    borderRadius: radii.round,
    height: 290,
    position: 'absolute',
    width: 290,
  },
  topCircle: { right: -100, top: -80 },
  sideCircle: { left: -140, top: '39%' },
  scrollContent: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
  },
});
