import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';
import Row from './Row';

const STATUS_ICONS = {
  done: { name: 'check-circle', color: colors.green },
  current: { name: 'record-circle-outline', color: colors.navy },
  upcoming: { name: 'circle-outline', color: colors.inputBorder },
  failed: { name: 'close-circle', color: colors.error },
};

/** steps are { title, caption?, status }, with a key of STATUS_ICONS as status. */
export default function StepTimeline({ steps }) {
  const { t } = useTranslation();
  return (
    <View>
      {steps.map(({ title, caption, status }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row
            key={title}
            accessible
            accessibilityLabel={[title, t(`common.steps.${status}`), caption]
              .filter(Boolean)
              .join(', ')}
            align="stretch"
          >
            <View style={styles.track}>
              <Icon size={24} {...STATUS_ICONS[status]} />
              {hasNextStep && (
                <View
                  style={[styles.line, status === 'done' && styles.doneLine]}
                />
              )}
            </View>
            <View style={[styles.text, hasNextStep && styles.textBeforeStep]}>
              <AppText variant="label" isBold={status !== 'upcoming'}>
                {title}
              </AppText>
              <Caption>{caption}</Caption>
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center' },
  line: { backgroundColor: colors.divider, flex: 1, width: 2 },
  doneLine: { backgroundColor: colors.green },
  text: { flex: 1, paddingTop: 2 },
  textBeforeStep: { paddingBottom: spacing.lg },
});
