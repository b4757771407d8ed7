import { StyleSheet } from 'react-native';
import { colors } from '../constants';
import AppText from './AppText';
import Row from './Row';

/** A large formatted value with its small unit or remark on the same baseline. */
export default function Figure({
  value,
  unit,
  variant = 'display',
  isOnDark = false,
  color = isOnDark ? colors.textOnDark : colors.text,
}) {
  return (
    <Row accessible gap={5} align="baseline" style={styles.figure}>
      <AppText variant={variant} color={color} style={styles.text}>
        {value}
      </AppText>
      {Boolean(unit) && (
        <AppText
          variant="label"
          color={isOnDark ? colors.textSecondaryOnDark : colors.textSecondary}
          style={styles.text}
        >
          {unit}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
