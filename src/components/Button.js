import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

const VARIANTS = {
  primary: { color: colors.white, backgroundColor: colors.navy },
  outlined: { color: colors.navy, borderColor: colors.navy, borderWidth: 1.5 },
  gold: { color: colors.navy, backgroundColor: colors.gold },
  danger: { color: colors.white, backgroundColor: colors.error },
};

/** variant is a key of VARIANTS; gold is for dark surfaces. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <ScalePressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, surfaceStyle, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText isBold align="center" color={color} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: sizes.control / 2,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 16 },
});
