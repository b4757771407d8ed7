import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import TextButton from './TextButton';

const TONE_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted notice. action is { label, onPress }. */
export default function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
}) {
  const { color, backgroundColor } = tones[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  return (
    <Row
      gap={10}
      align="flex-start"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <View style={[styles.bar, { backgroundColor: color }]} />
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View accessible accessibilityRole={isAlert ? 'alert' : 'text'}>
          {Boolean(title) && (
            <AppText variant="label" isBold color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="label" color={color}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextButton
            icon="arrow-right"
            color={color}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.input,
    overflow: 'hidden',
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  bar: { bottom: 0, left: 0, position: 'absolute', top: 0, width: 4 },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
    paddingVertical: spacing.md,
  },
});
