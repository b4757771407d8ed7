import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components';
import { colors, spacing } from '../../constants';
import MessageImage from './MessageImage';
import ZoomView from './ZoomView';

export default function ImageViewer({ row, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      {/* On Android a Modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        testID="image-viewer"
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <ZoomView>
          <MessageImage row={row} resizeMode="contain" />
        </ZoomView>
        <IconButton
          icon="close"
          variant="outlined"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.black, flex: 1 },
  closeButton: { position: 'absolute', right: spacing.lg },
});
