import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** A secondary action that looks like a link. */
export default function TextButton({
  label,
  icon,
  color = colors.goldDark,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <ScalePressable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" isBold color={color} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
