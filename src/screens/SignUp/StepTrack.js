import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row } from '../../components';
import { colors, LIMITED_FONT_SCALE, radii, spacing } from '../../constants';

const STEP_ICONS = {
  quote: 'lightning-bolt',
  details: 'home-outline',
  payment: 'bank-outline',
  email: 'email-outline',
  summary: 'text-box-check-outline',
};
const STEPS = Object.keys(STEP_ICONS);

function StepMarker({ icon, isDone, isCurrent }) {
  const pendingColor = isDone ? colors.gold : colors.textSecondaryOnDark;
  return (
    <View
      style={[
        styles.marker,
        isDone && styles.doneMarker,
        isCurrent && styles.currentMarker,
      ]}
    >
      <Icon
        name={isDone ? 'check' : icon}
        size={16}
        color={isCurrent ? colors.navy : pendingColor}
      />
    </View>
  );
}

function Connector({ isVisible, isDone }) {
  const color = isDone ? colors.gold : colors.overlayOnDark;
  return (
    <View style={[styles.connector, isVisible && { backgroundColor: color }]} />
  );
}

/** The five steps of sign-up, for the dark header. */
export default function StepTrack({ currentStep }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Row
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('signUp.progress', {
        number: currentIndex + 1,
        total: STEPS.length,
      })}
      gap={0}
      style={styles.track}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Row gap={spacing.xs}>
            <Connector isVisible={index > 0} isDone={index <= currentIndex} />
            <StepMarker
              icon={STEP_ICONS[step]}
              isDone={index < currentIndex}
              isCurrent={index === currentIndex}
            />
            <Connector
              isVisible={index < STEPS.length - 1}
              isDone={index < currentIndex}
            />
          </Row>
          <AppText
            variant="caption"
            align="center"
            isBold={index === currentIndex}
            color={
              index === currentIndex ? colors.gold : colors.textSecondaryOnDark
            }
            adjustsFontSizeToFit
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numberOfLines={1}
          >
            {t(`signUp.${step}.step`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: -spacing.sm },
  step: { flex: 1, gap: 2 },
  connector: { flex: 1, height: 2 },
  marker: {
    alignItems: 'center',
    borderColor: colors.overlayOnDark,
    borderRadius: radii.round,
    borderWidth: 1.5,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  doneMarker: { borderColor: colors.gold },
  currentMarker: { backgroundColor: colors.gold, borderColor: colors.gold },
});
