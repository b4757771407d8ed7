import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Screen } from '../../components';
import { useAndroidBack } from '../../utils/useAndroidBack';
import StepTrack from './StepTrack';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** The Screen of a sign-up step. Without onBack, going back leaves sign-up. */
export default function StepScreen({ step, onBack, ...screenProps }) {
  const { t } = useTranslation();
  const title = t(`signUp.${step}.title`);
  const isKeyboardOpen = useIsKeyboardOpen();
  useAndroidBack(Boolean(onBack), onBack);

  // The steps share one route, so a screen reader notices no navigation.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen
      title={title}
      onBack={onBack}
      // A small phone needs the track's room for the field above the keyboard.
      headerContent={!isKeyboardOpen && <StepTrack currentStep={step} />}
      {...screenProps}
    />
  );
}
