import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/**
 * Presets side by side. options are { value, title, accessibilityLabel, icon?,
 * caption? }; label names the group.
 */
export default function OptionTiles({ label, options, value, onChange }) {
  return (
    <Row
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      gap={6}
      align="stretch"
      style={styles.group}
    >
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
            style={[styles.tile, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={22} color={color} />}
            <Caption color={color}>{option.caption}</Caption>
            <AppText variant="label" isBold color={color}>
              {option.title}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', rowGap: 6 },
  tile: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexGrow: 1,
    gap: 0,
    padding: spacing.sm,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
});
