import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { landscapeColors, radii } from "../../theme";

const HALF_CYCLE_MS = 4_000;

export function BreathingCircle({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const expansion = useSharedValue(0);
  const outerStyle = useAnimatedStyle(() => ({ opacity: 0.5, transform: [{ scale: 0.88 + 0.12 * expansion.get() }] }));
  const innerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.74 + 0.06 * expansion.get() }] }));

  useEffect(() => {
    expansion.set(withRepeat(withTiming(1, { duration: HALF_CYCLE_MS, easing: Easing.inOut(Easing.sin) }), -1, true));
  }, [expansion]);

  return (
    <View accessible style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[styles.circle, outerStyle]} />
      <Animated.View style={[styles.circle, innerStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  circle: { position: "absolute", inset: 0, borderRadius: radii.full, backgroundColor: landscapeColors.fill },
});
