import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii } from '../constants';
import AppText from './AppText';
import Row from './Row';

export const CODE_LENGTH = 6;

/**
 * Six boxes drawn under one transparent TextInput, so that paste, autofill,
 * backspace and screen readers work as in any other field.
 */
export default function CodeInput({ label, value, hasError, onChange }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <Row aria-hidden gap={6}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.active,
              hasError && styles.invalid,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        accessibilityLabel={label}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        selectionColor={colors.transparent}
        value={value}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.wheat,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flex: 1,
    height: 56,
    justifyContent: 'center',
  },
  active: {
    backgroundColor: colors.white,
    borderColor: colors.navy,
    borderWidth: 2,
  },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
