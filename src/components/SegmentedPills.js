import { StyleSheet, View } from 'react-native';
import { colors, LIMITED_FONT_SCALE, radii, sizes } from '../constants';
import AppText from './AppText';
import Row from './Row';
import ScalePressable from './ScalePressable';

/** options are { value, label, accessibilityLabel? }; label names the group. */
export default function SegmentedPills({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}) {
  return (
    <Row
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      gap={6}
      style={styles.group}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="label"
                isBold
                align="center"
                color={isSelected ? colors.gold : colors.text}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  pill: {
    backgroundColor: colors.white,
    borderColor: colors.cardBorder,
    borderRadius: radii.round,
    borderWidth: 1,
    paddingHorizontal: 13,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
});
