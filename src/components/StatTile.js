import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Card from './Card';
import Figure from './Figure';
import Icon from './Icon';
import Row from './Row';

/** One labelled figure. Two share a <Row align="stretch">. */
export default function StatTile({
  icon,
  iconColor = colors.goldDark,
  label,
  value,
  unit,
  caption,
  ...cardProps
}) {
  return (
    <Card accessible style={styles.tile} {...cardProps}>
      <Row gap={6}>
        <Icon name={icon} size={17} color={iconColor} />
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
      <Figure variant="title" value={value} unit={unit} />
      {Boolean(caption) && (
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
});
