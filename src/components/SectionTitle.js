import { StyleSheet } from 'react-native';
import { spacing } from '../constants';
import AppText from './AppText';
import Row from './Row';
import TextButton from './TextButton';

/** The heading above a group of rows. action is { label, onPress }. */
export default function SectionTitle({ title, action }) {
  return (
    <Row isSpread style={action ? styles.withAction : styles.withoutAction}>
      <AppText accessibilityRole="header" isBold style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withAction: { marginBottom: -spacing.sm, marginTop: -spacing.xs },
  withoutAction: { marginTop: spacing.sm },
  title: { flexShrink: 1 },
});
