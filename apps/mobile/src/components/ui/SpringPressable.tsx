import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const SCALE_WHILE_PRESSED = 0.97;
const DISABLED_OPACITY = 0.45;
const SCALE_SPRING_CONFIG = { duration: 180, dampingRatio: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, "style" | "onPressIn"> {
  style?: StyleProp<ViewStyle>;
}

export function SpringPressable({ style, onPressOut, ...props }: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => scale.set(withSpring(SCALE_WHILE_PRESSED, SCALE_SPRING_CONFIG))}
      onPressOut={(event) => {
        scale.set(withSpring(1, SCALE_SPRING_CONFIG));
        onPressOut?.(event);
      }}
      style={[style, props.disabled && { opacity: DISABLED_OPACITY }, animatedStyle]}
    />
  );
}
