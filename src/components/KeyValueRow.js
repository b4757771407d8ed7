import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Row from './Row';

/** A line of a summary. isTotal emphasises it under a rule. */
export default function KeyValueRow({
  label,
  value,
  isTotal = false,
  isOnDark = false,
  valueColor = isOnDark ? colors.textOnDark : colors.text,
}) {
  const labelColor = isOnDark
    ? colors.textSecondaryOnDark
    : colors.textSecondary;
  return (
    <Row accessible isSpread style={isTotal && styles.total}>
      <AppText
        variant="label"
        isBold={isTotal}
        color={isTotal ? valueColor : labelColor}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText variant="label" isBold color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  total: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
});
