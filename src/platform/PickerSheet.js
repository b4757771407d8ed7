import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import { colors, radii, spacing } from '../constants';

/**
 * Frames an inline picker. It is a Modal because it also opens above a bottom
 * sheet, whose pan gesture would compete with the picker's wheels.
 */
export default function PickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        accessibilityRole="none"
        tabIndex={-1}
        onPress={onCancel}
        style={styles.backdrop}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom }]}
      >
        <AppText accessibilityRole="header" variant="heading" align="center">
          {title}
        </AppText>
        <View style={styles.picker}>{children}</View>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="outlined"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  picker: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
