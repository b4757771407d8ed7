import { StyleSheet } from 'react-native';
import { LIMITED_FONT_SCALE, radii, spacing, tones } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function StatusPill({ label, tone = 'neutral', icon, style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        isBold
        color={color}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
