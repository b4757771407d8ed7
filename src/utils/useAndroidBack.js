import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** While isEnabled, Android's back button calls onBack instead of navigating. */
export function useAndroidBack(isEnabled, onBack) {
  const handleBackPress = useStableCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isEnabled, handleBackPress]);
}
