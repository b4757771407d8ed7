import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants';
import ScalePressable from './ScalePressable';

/** A white bordered surface, pressable if it has onPress. */
export default function Card({ onPress, isDisabled, style, ...viewProps }) {
  if (!onPress) {
    return <View style={[styles.card, style]} {...viewProps} />;
  }
  return (
    <ScalePressable
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderColor: colors.cardBorder,
    borderRadius: radii.row,
    borderWidth: 1,
    gap: spacing.md,
    padding: 14,
  },
});
