import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** An input's error, also announced to screen readers. Nothing without message. */
export default function FieldError({ message }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row
      accessible
      accessibilityRole="alert"
      gap={spacing.xs}
      align="flex-start"
    >
      <Icon name="alert-circle" size={17} color={colors.error} />
      <AppText
        variant="caption"
        isBold
        color={colors.error}
        style={styles.text}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
