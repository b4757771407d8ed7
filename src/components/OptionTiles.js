import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import TileRow, { useTileStyle } from './TileRow';

/**
 * Presets side by side. options are { value, title, accessibilityLabel, icon?,
 * caption? }; label names the group.
 */
export default function OptionTiles({ label, options, value, onChange }) {
  const tileStyle = useTileStyle();
  return (
    <TileRow accessibilityRole="radiogroup" accessibilityLabel={label} gap={6}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.gold : colors.navy;
        return (
          <Card
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tile, tileStyle, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={22} color={color} />}
            <Caption color={color}>{option.caption}</Caption>
            <AppText variant="label" isBold color={color}>
              {option.title}
            </AppText>
          </Card>
        );
      })}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.input,
    gap: 0,
    padding: spacing.sm,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
});
