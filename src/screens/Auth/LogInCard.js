import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile } from '../../components';
import { colors, radii, spacing } from '../../constants';
import { useIsShortWindow } from './useIsShortWindow';

export default function LogInCard({ icon, title, message, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={styles.card}>
      {!isShortWindow && <IconTile icon={icon} size={52} isRound />}
      <View style={styles.text}>
        <AppText accessibilityRole="header" variant="title">
          {title}
        </AppText>
        <AppText variant="label" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, gap: spacing.lg, padding: 18 },
  text: { gap: spacing.xs },
});
