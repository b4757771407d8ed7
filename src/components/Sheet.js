import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants';
import { useAndroidBack } from '../utils/useAndroidBack';
import { useStableCallback } from '../utils/useStableCallback';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export const IsInSheetContext = createContext(false);

// The library's own backdrop, background and handle have English labels.
function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet as tall as its content. onClose asks the owner to reset isOpen.
 * children render at the app's root, outside the screen's React contexts.
 */
export default function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const titleRef = useRef(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current.present();
    } else if (isPresentedRef.current) {
      sheetRef.current.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  const handleDismiss = useStableCallback(() => {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
  });

  // A screen reader would otherwise stay on the screen behind the sheet.
  const focusTitle = useStableCallback(snapPointIndex => {
    if (snapPointIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  });

  useAndroidBack(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          testID="sheet"
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row>
            <AppText
              ref={titleRef}
              accessibilityRole="header"
              variant="heading"
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.inputBorder,
    borderRadius: radii.round,
    height: 4,
    marginTop: 10,
    width: 44,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
});
