import {
  HVAC_MODES,
  TARGET_C_LIMITS,
  usesTargetTemperature,
} from '@arnika/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Caption,
  Icon,
  Row,
  ScalePressable,
  Stepper,
} from '../../components';
import { colors, radii, sizes, spacing } from '../../constants';
import { UNKNOWN_VALUE } from '../../i18n/useFormat';
import { MODE_ICONS } from './deviceDisplay';

function ModeOption({ mode, isSelected, ...pressableProps }) {
  const { t } = useTranslation();
  const color = isSelected ? colors.gold : colors.text;
  return (
    <ScalePressable
      accessibilityRole="radio"
      accessibilityLabel={t(`devices.modes.${mode}`)}
      aria-checked={isSelected}
      style={[styles.mode, isSelected && styles.selectedMode]}
      {...pressableProps}
    >
      <Icon name={MODE_ICONS[mode]} size={22} color={color} />
      <AppText variant="caption" isBold color={color}>
        {t(`devices.modes.${mode}`)}
      </AppText>
    </ScalePressable>
  );
}

/** Mode and target temperature. onChange gets `{ mode }` or `{ targetC }`. */
export default function ClimateFields({ climate, isDisabled, onChange }) {
  const { t } = useTranslation();
  const hasTarget = usesTargetTemperature(climate.mode);
  const { minimum, maximum, step } = TARGET_C_LIMITS;
  return (
    <>
      <Row
        accessibilityRole="radiogroup"
        accessibilityLabel={t('devices.hvac.mode')}
        gap={spacing.xs}
        style={styles.modes}
      >
        {HVAC_MODES.map(mode => (
          <ModeOption
            key={mode}
            mode={mode}
            isSelected={mode === climate.mode}
            isDisabled={isDisabled}
            onPress={() => onChange({ mode })}
          />
        ))}
      </Row>
      <View style={styles.target}>
        <Stepper
          label={t('devices.hvac.target')}
          variant="display"
          // The unit's own controls may have set a value between two steps.
          value={Math.round(climate.targetC / step) * step}
          min={minimum}
          max={maximum}
          step={step}
          formatValue={value =>
            hasTarget ? t('devices.degrees', { value }) : UNKNOWN_VALUE
          }
          isDisabled={isDisabled || !hasTarget}
          onChange={targetC => onChange({ targetC })}
        />
        <Caption align="center">
          {t(hasTarget ? 'devices.hvac.target' : 'devices.hvac.noTarget')}
        </Caption>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexWrap: 'wrap', rowGap: spacing.xs },
  mode: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderColor: colors.cardBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flexGrow: 1,
    gap: 2,
    minWidth: sizes.touchTarget + 2,
    paddingVertical: spacing.sm,
  },
  selectedMode: { backgroundColor: colors.navy, borderColor: colors.navy },
  target: { paddingVertical: spacing.sm },
});
