import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row } from '../../components';
import { colors, radii, spacing } from '../../constants';

// Typical German households without electric heating.
const PRESETS = [
  { personCount: 1, yearlyKwh: 1500, icon: 'account' },
  { personCount: 2, yearlyKwh: 2500, icon: 'account-multiple' },
  { personCount: 3, yearlyKwh: 3500, icon: 'account-group' },
  { personCount: 4, yearlyKwh: 4250, icon: 'human-male-female-child' },
  { personCount: 5, yearlyKwh: 5000, icon: 'home-account' },
];

/** Selects the preset that equals yearlyKwh, and passes a pressed one's kWh to onChange. */
export default function HouseholdPresets({ yearlyKwh, onChange }) {
  const { t } = useTranslation();
  const label = t('signUp.quote.household');
  return (
    <View style={styles.field}>
      <AppText variant="label" isBold>
        {label}
      </AppText>
      <Row accessibilityRole="radiogroup" accessibilityLabel={label} gap={6}>
        {PRESETS.map(preset => {
          const isSelected = preset.yearlyKwh === yearlyKwh;
          const color = isSelected ? colors.gold : colors.navy;
          return (
            <Card
              key={preset.personCount}
              accessibilityRole="radio"
              accessibilityLabel={t('signUp.quote.people', {
                count: preset.personCount,
              })}
              aria-checked={isSelected}
              onPress={() => onChange(preset.yearlyKwh)}
              style={[styles.preset, isSelected && styles.selected]}
            >
              <Icon name={preset.icon} size={22} color={color} />
              <AppText variant="label" isBold color={color}>
                {preset.personCount}
              </AppText>
            </Card>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  preset: {
    alignItems: 'center',
    borderRadius: radii.input,
    flex: 1,
    gap: 0,
    padding: spacing.sm,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
});
