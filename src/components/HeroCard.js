import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants';
import AppText from './AppText';
import Card from './Card';
import Gradient from './Gradient';
import Icon from './Icon';
import Row from './Row';

/** A dark card for one large Figure. trailing stands opposite the gold tag. */
export default function HeroCard({
  tag,
  tagIcon,
  tagIconColor = colors.gold,
  trailing,
  style,
  children,
  ...cardProps
}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Gradient startColor={colors.charcoal} endColor={colors.black} />
      <View style={styles.circle} />
      <Row isSpread>
        <Row gap={6} style={styles.tag}>
          {tagIcon && <Icon name={tagIcon} size={14} color={tagIconColor} />}
          <AppText
            variant="caption"
            isBold
            color={colors.gold}
            style={styles.tagText}
          >
            {tag}
          </AppText>
        </Row>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.nearBlack,
    borderColor: colors.borderOnDark,
    borderRadius: radii.hero,
    overflow: 'hidden',
    padding: spacing.lg,
  },
  circle: {
    backgroundColor: colors.goldOverlay,
    borderRadius: radii.round,
    height: 110,
    position: 'absolute',
    right: -40,
    top: -52,
    width: 110,
  },
  tag: {
    borderColor: colors.gold,
    borderRadius: radii.row,
    borderWidth: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  tagText: { flexShrink: 1 },
});
