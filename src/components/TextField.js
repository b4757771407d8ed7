import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, LIMITED_FONT_SCALE, spacing } from '../constants';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import { IsInSheetContext } from './Sheet';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/**
 * isLarge is for a screen's one amount. isLong fits a value such as an IBAN into
 * a narrow window. Other props, and ref, go to TextInput.
 */
export default function TextField({
  label,
  hint,
  error,
  icon,
  unit,
  isLarge = false,
  isLong = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={style}
    >
      {icon && <Icon name={icon} color={colors.textSecondary} />}
      <Input
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        cursorColor={colors.navy}
        // iOS adds this button to number pads, by default with an English label.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next'
            ? 'common.continue'
            : 'common.done',
        )}
        maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : 2}
        placeholderTextColor={colors.textSecondary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLarge && styles.large,
          isLong && isNarrow && styles.compact,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {Boolean(unit) && <AppText color={colors.textSecondary}>{unit}</AppText>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  large: { fontFamily: fonts.bold, fontSize: 28 },
  compact: { fontSize: 14 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
