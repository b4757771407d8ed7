import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: shrinks while pressed, or dims with reduced motion. */
export default function ScalePressable({
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  const animateTo = toValue =>
    Animated.timing(progress, {
      toValue,
      duration: isMotionReduced ? 0 : 110,
      useNativeDriver: true,
    }).start();
  const interpolateTo = pressedValue =>
    progress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, pressedValue],
    });

  return (
    <AnimatedPressable
      accessibilityRole="button"
      disabled={isDisabled}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[
        style,
        isMotionReduced
          ? { opacity: interpolateTo(0.6) }
          : { transform: [{ scale: interpolateTo(0.95) }] },
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
