import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** The signature card: a sand body under a charcoal strip with a gold title. */
export default function SectionCard({ title, icon, style, children }) {
  return (
    <View style={[styles.card, style]}>
      <Row gap={spacing.sm} style={styles.strip}>
        <Icon name={icon} size={17} color={colors.gold} />
        <AppText
          accessibilityRole="header"
          variant="caption"
          isBold
          color={colors.gold}
          style={styles.title}
        >
          {title}
        </AppText>
      </Row>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  strip: {
    backgroundColor: colors.charcoal,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  title: { flex: 1, letterSpacing: 0.8, textTransform: 'uppercase' },
  body: { gap: spacing.md, padding: spacing.lg },
});
