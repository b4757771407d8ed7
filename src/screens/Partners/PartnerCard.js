import { StyleSheet, View } from 'react-native';
import { AppText, Caption, Card, IconTile, Row } from '../../components';
import { colors } from '../../constants';

/** A partner's offer, with its action as children. */
export default function PartnerCard({
  icon,
  tone,
  title,
  caption,
  description,
  children,
}) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.heading}>
          <Caption>{caption}</Caption>
          <AppText accessibilityRole="header" variant="heading">
            {title}
          </AppText>
        </View>
      </Row>
      <AppText variant="label" color={colors.textSecondary}>
        {description}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
