import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants';
import Button from './Button';
import EmptyState from './EmptyState';

/** A question with two answers. Screens open it through requestConfirmation. */
export default function Dialog({
  isOpen,
  icon = 'help-circle-outline',
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();

  // The keyboard would cover the buttons.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.backdrop}
        contentContainerStyle={styles.centered}
      >
        <View accessibilityViewIsModal testID="dialog" style={styles.dialog}>
          <EmptyState
            icon={icon}
            tone={isDestructive ? 'error' : 'neutral'}
            title={title}
            message={message}
            style={styles.message}
          />
          <View style={styles.buttons}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centered: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
  dialog: {
    backgroundColor: colors.page,
    borderRadius: radii.sheet,
    gap: spacing.lg,
    maxWidth: 350,
    padding: 20,
    width: '100%',
  },
  message: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  // Long labels stack, with the confirming button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
