import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';

/** The whole row toggles, since the switch alone is smaller than a thumb. */
export default function SwitchRow({
  label,
  caption,
  value,
  onChange,
  isDisabled = false,
}) {
  return (
    <Pressable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={caption}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.dimmed]}
    >
      <View style={styles.text}>
        <AppText variant="label" isBold>
          {label}
        </AppText>
        <Caption>{caption}</Caption>
      </View>
      <View aria-hidden style={[styles.switch, isDisabled && styles.dimmed]}>
        <Switch
          value={value}
          thumbColor={value ? colors.gold : colors.white}
          trackColor={{ false: colors.muted, true: colors.navy }}
          ios_backgroundColor={colors.muted}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  dimmed: { opacity: 0.5 },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
