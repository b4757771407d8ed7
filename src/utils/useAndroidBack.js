import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** While isEnabled, Android's back button calls onBack on the focused screen. */
export function useAndroidBack(isEnabled, onBack) {
  const handleBackPress = useStableCallback(() => {
    onBack();
    return true;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handleBackPress,
      );
      return () => subscription.remove();
    }, [isEnabled, handleBackPress]),
  );
}
