import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import FieldError from './FieldError';
import Shake from './Shake';

/** The label, box, hint and error that text, date and time fields share. */
export default function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" isBold>
        {label}
      </AppText>
      <Shake trigger={error}>
        <View
          style={[
            styles.box,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        >
          {children}
        </View>
      </Shake>
      <FieldError message={error} />
      {!error && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.wheat,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
  },
  // The padding gives up what the border gains, so the text doesn't move.
  focused: {
    backgroundColor: colors.white,
    borderColor: colors.navy,
    borderWidth: 2,
    paddingHorizontal: 13,
  },
  invalid: { borderColor: colors.error },
});
