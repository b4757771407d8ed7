import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, OptionTiles } from '../../components';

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
      <OptionTiles
        label={label}
        options={PRESETS.map(preset => ({
          value: preset.yearlyKwh,
          icon: preset.icon,
          title: preset.personCount,
          accessibilityLabel: t('signUp.quote.people', {
            count: preset.personCount,
          }),
        }))}
        value={yearlyKwh}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
