import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants';
import FadeIn from './FadeIn';
import FocusedStatusBar from './FocusedStatusBar';
import HeaderTabs from './HeaderTabs';
import TitleBar from './TitleBar';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of a screen: a dark header over a padded, scrolling column.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {(() => void) | null} [props.onBack] Replaces going back; null hides the button.
 * @param {object} [props.action] IconButton's props.
 * @param {React.ReactNode} [props.titleBar] Replaces back button, title and action.
 * @param {React.ReactNode} [props.headerContent] Pinned below the title.
 * @param {object} [props.tabs] HeaderTabs' props.
 * @param {React.ReactNode} [props.topContent] Extends the header, but scrolls away.
 * @param {string} [props.headerColor]
 * @param {() => Promise<void>} [props.onRefresh] Enables pull-to-refresh.
 * @param {React.ReactNode} [props.footer] Pinned above the keyboard.
 * @param {boolean} [props.isScrollable] With false, children fill the body
 *   without padding: for a ResourceList or a web view.
 * @param {React.Ref} [props.scrollRef]
 */
export default function Screen({
  title,
  onBack,
  action,
  titleBar = <TitleBar title={title} action={action} onBack={onBack} />,
  headerContent,
  tabs,
  topContent,
  headerColor = colors.navy,
  onRefresh,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(
    onRefresh,
    topContent ? colors.gold : colors.navy,
  );
  const darkSurface = { backgroundColor: headerColor };
  const bottomPadding = { paddingBottom: bottomInset + spacing.md };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding isn't needed twice.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <FocusedStatusBar barStyle="light-content" />
      {topContent && <View style={[styles.overscroll, darkSurface]} />}
      <View
        style={[
          darkSurface,
          { paddingTop: insets.top },
          !topContent && styles.roundedBottom,
        ]}
      >
        <View style={styles.header}>
          {titleBar}
          {headerContent}
        </View>
        {tabs && <HeaderTabs {...tabs} />}
      </View>

      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          testID="screen-body"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
        >
          {topContent && (
            <View
              style={[styles.topContent, styles.roundedBottom, darkSurface]}
            >
              {topContent}
            </View>
          )}
          <FadeIn style={[styles.column, !footer && bottomPadding]}>
            {children}
          </FadeIn>
        </ScrollView>
      ) : (
        <FadeIn style={styles.fill}>{children}</FadeIn>
      )}

      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  fill: { flex: 1 },
  // Shows between the header and topContent while iOS bounces.
  overscroll: { height: '45%', position: 'absolute', top: 0, width: '100%' },
  header: {
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  roundedBottom: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  topContent: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  scrollContent: { backgroundColor: colors.page, flexGrow: 1 },
  column: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    backgroundColor: colors.page,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
