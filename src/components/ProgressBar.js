import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants';

/** fraction runs from 0 to 1 and is clamped. label is for screen readers. */
export default function ProgressBar({
  fraction,
  label,
  isOnDark = false,
  color = isOnDark ? colors.gold : colors.navy,
}) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnDark && styles.trackOnDark]}
    >
      <View
        style={[styles.fill, { backgroundColor: color, width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  trackOnDark: { backgroundColor: colors.overlayOnDark },
  fill: { borderRadius: radii.round, height: 8 },
});
