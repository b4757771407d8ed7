import { Button, Modal, Text, View } from 'react-native';

export default function PickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Modal onRequestClose={onCancel}>
      <View>
        <Text accessibilityRole="header">{title}</Text>
        {children}
        <Button title={cancelLabel} onPress={onCancel} />
        <Button title={confirmLabel} onPress={onConfirm} />
      </View>
    </Modal>
  );
}
