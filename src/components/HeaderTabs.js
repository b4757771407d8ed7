import { Platform, StyleSheet } from 'react-native';
import { colors, LIMITED_FONT_SCALE, sizes, spacing } from '../constants';
import AppText from './AppText';
import Row from './Row';
import ScalePressable from './ScalePressable';

/** options are { value, label }. */
export default function HeaderTabs({ options, value, onChange }) {
  return (
    <Row
      // VoiceOver has no trait for tablist, and Android rejects tabbar.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      gap={0}
      align="stretch"
      style={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              isBold
              align="center"
              color={isSelected ? colors.gold : colors.textSecondaryOnDark}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  tab: {
    borderBottomColor: colors.transparent,
    borderBottomWidth: 4,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  selected: { borderBottomColor: colors.gold },
});
