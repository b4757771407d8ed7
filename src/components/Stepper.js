import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors } from '../constants';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** Minus and plus around formatValue(value). label names the quantity. */
export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  variant = 'title',
  isOnDark = false,
  isDisabled = false,
  onChange,
}) {
  const { t } = useTranslation();
  const buttonVariant = isOnDark ? 'onDark' : 'outlined';

  function changeBy(difference) {
    const nextValue = Math.min(Math.max(value + difference, min), max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        variant={buttonVariant}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText
        variant={variant}
        align="center"
        color={isOnDark ? colors.textOnDark : colors.text}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        variant={buttonVariant}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
});
