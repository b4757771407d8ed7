import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import { useHasLargeText } from './useHasLargeText';

/**
 * One choice among a few; the selected one is tinted and ticked. For a price as
 * the title, pass titleVariant="title".
 */
export default function OptionCard({
  icon,
  title,
  titleVariant = 'body',
  caption,
  isSelected,
  style,
  ...cardProps
}) {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      accessibilityRole="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...cardProps}
    >
      {icon && !hasLargeText && (
        <Icon name={icon} size={24} color={colors.goldDark} />
      )}
      <View style={styles.text}>
        <AppText variant={titleVariant} isBold>
          {title}
        </AppText>
        <Caption>{caption}</Caption>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? colors.green : colors.inputBorder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  // The padding gives up what the border gains, so the content doesn't move.
  selected: {
    backgroundColor: colors.wheat,
    borderColor: colors.navy,
    borderWidth: 2,
    padding: 13,
  },
  text: { flex: 1 },
});
