import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants';
import Badge from './Badge';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const VARIANTS = {
  white: { color: colors.navy, backgroundColor: colors.white },
  primary: { color: colors.gold, backgroundColor: colors.navy },
  outlined: {
    color: colors.navy,
    backgroundColor: colors.white,
    borderColor: colors.inputBorder,
    borderWidth: 1,
  },
  onDark: {
    color: colors.gold,
    backgroundColor: colors.overlayOnDark,
    borderColor: colors.borderOnDark,
    borderWidth: 1,
  },
  plain: { color: colors.navy },
};

/** A round button. label is what screen readers say. */
export default function IconButton({
  icon,
  label,
  variant = 'white',
  badgeCount = 0,
  onPress,
  style,
  ...pressableProps
}) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <ScalePressable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyle, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  badge: { position: 'absolute', right: -4, top: -4 },
});
