import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import { IsInListGroupContext } from './ListGroup';
import Row from './Row';
import StatusPill from './StatusPill';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/**
 * At the right stand value, status ({ label, tone }) or any trailing element;
 * a pressable row without them shows a chevron. children go below the row.
 */
export default function ListRow({
  icon,
  tone,
  title,
  titleColor,
  caption,
  value,
  valueColor,
  status,
  trailing,
  onPress,
  children,
  ...cardProps
}) {
  const isInGroup = useContext(IsInListGroupContext);
  // The icon shrinks or is omitted to leave room for words such as "Jahresabrechnung".
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const hasDetail = Boolean(value || status);
  return (
    <Card
      onPress={onPress}
      style={[styles.card, isInGroup && styles.inGroup]}
      {...cardProps}
    >
      <Row gap={isNarrow ? spacing.sm : spacing.md}>
        {icon && !hasLargeText && (
          <IconTile icon={icon} tone={tone} size={isNarrow ? 32 : 42} />
        )}
        <Row isSpread gap={spacing.sm} style={styles.content}>
          <View style={styles.text}>
            <AppText variant="label" isBold color={titleColor}>
              {title}
            </AppText>
            <Caption>{caption}</Caption>
          </View>
          {hasDetail && (
            <View style={[styles.detail, hasLargeText && styles.detailBelow]}>
              {Boolean(value) && (
                <AppText variant="label" isBold color={valueColor}>
                  {value}
                </AppText>
              )}
              {status && <StatusPill {...status} />}
            </View>
          )}
        </Row>
        {trailing}
        {onPress && !hasDetail && !trailing && (
          <Icon name="chevron-right" color={colors.textSecondary} />
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  inGroup: { borderRadius: 0, borderWidth: 0 },
  content: { flex: 1 },
  // Below this width the detail wraps under the text instead of squeezing it.
  text: { flexBasis: 120, flexGrow: 1, flexShrink: 1 },
  detail: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  detailBelow: { alignItems: 'flex-start', width: '100%' },
});
