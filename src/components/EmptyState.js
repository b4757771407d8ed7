import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** An empty, failed or finished state. action holds Button's props. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <AppText
        accessibilityRole="header"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="label" align="center" color={colors.textSecondary}>
        {message}
      </AppText>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
