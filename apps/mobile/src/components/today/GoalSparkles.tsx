import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { landscapeColors } from "../../theme";

const SPARKLE_PATH = "M12 0Q13.5 10.5 24 12Q13.5 13.5 12 24Q10.5 13.5 0 12Q10.5 10.5 12 0Z";
const SPARKLE_INTERVAL_MS = 90;

/** Positions in the ring's square, all outside the ring itself. */
const SPARKLES = [
  { left: "-6%", top: "6%", size: 22 },
  { left: "97%", top: "12%", size: 16 },
  { left: "-14%", top: "30%", size: 11 },
  { left: "88%", top: "-1%", size: 10 },
  { left: "106%", top: "52%", size: 20 },
  { left: "-11%", top: "66%", size: 15 },
] as const;

/** Appears one by one around the ring that is its parent. */
export const GoalSparkles = memo(function GoalSparkles(): ReactNode {
  return (
    <View aria-hidden style={styles.overlay}>
      {SPARKLES.map(({ size, ...position }, index) => (
        <Animated.View
          key={index}
          entering={ZoomIn.delay(index * SPARKLE_INTERVAL_MS)}
          style={[styles.sparkle, position]}
        >
          <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path d={SPARKLE_PATH} fill={landscapeColors.accentText} />
          </Svg>
        </Animated.View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  sparkle: { position: "absolute" },
});
