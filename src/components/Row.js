import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants';

/**
 * Children side by side. align is their alignItems; isSpread pushes them to both
 * ends and wraps them when large text needs the room.
 */
export default function Row({
  gap = spacing.md,
  align = 'center',
  isSpread = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, alignItems: align },
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
});
