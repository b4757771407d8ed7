import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';
import ScalePressable from './ScalePressable';
import Shake from './Shake';

export default function Checkbox({
  label,
  value,
  onChange,
  error,
  isDisabled,
}) {
  return (
    <View>
      <Shake trigger={error}>
        <ScalePressable
          accessibilityRole="checkbox"
          accessibilityLabel={label}
          aria-checked={value}
          isDisabled={isDisabled}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={error ? colors.error : colors.navy}
          />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </ScalePressable>
      </Shake>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, paddingTop: 3 },
});
