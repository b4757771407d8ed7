import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants';
import Caption from './Caption';
import Card from './Card';
import Figure from './Figure';
import Icon from './Icon';
import Row from './Row';
import { useTileStyle } from './TileRow';

/** One labelled figure. Two share a TileRow. */
export default function StatTile({
  icon,
  iconColor = colors.goldDark,
  label,
  value,
  unit,
  caption,
  ...cardProps
}) {
  const tileStyle = useTileStyle();
  return (
    <Card accessible style={[styles.tile, tileStyle]} {...cardProps}>
      <Row gap={6}>
        <Icon name={icon} size={17} color={iconColor} />
        <Caption style={styles.label}>{label}</Caption>
      </Row>
      <Figure variant="title" value={value} unit={unit} />
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, paddingRight: spacing.sm },
  label: { flex: 1 },
});
