import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants';
import { useHasLargeText } from './useHasLargeText';

/** The style that gives a TileRow's children equal widths. */
export function useTileStyle() {
  return !useHasLargeText() && styles.tile;
}

/** Tiles side by side, or below each other with large text. */
export default function TileRow({ gap = spacing.md, ...viewProps }) {
  const hasLargeText = useHasLargeText();
  return <View style={[{ gap }, !hasLargeText && styles.row]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
});
