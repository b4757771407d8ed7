import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import { usePlatform } from '../platform/PlatformContext';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

/** The base of DateField and TimeField: opens the platform's picker. */
export default function PickerField({
  label,
  hint,
  error,
  icon,
  text,
  isDisabled,
  onChange,
  style,
  ...pickerProps
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isFocused={isOpen}
      style={style}
    >
      <ScalePressable
        accessibilityLabel={label}
        aria-valuetext={text}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={styles.button}
      >
        <Icon name={icon} color={colors.textSecondary} />
        <AppText style={styles.text}>{text}</AppText>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </ScalePressable>
      {isOpen && (
        <DateTimePicker
          language={i18n.language}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, fontSize: 16 },
});
