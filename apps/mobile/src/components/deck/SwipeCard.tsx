import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { landscapeColors, radii, spacing } from "../../theme";
import { Text } from "../ui";

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 100;
/** The release position is projected this far ahead at the release velocity, so a short flick commits too. */
const PROJECTION_SECONDS = 0.12;
const DEGREES_PER_POINT = 0.045;
const NEXT_CARD_DEGREES = -2;
const EXIT_DURATION_MS = 240;

export type SwipeAction = "keep" | "skip";

/** Where a card is: on top, waiting under the top card, or leaving after an action. */
export type CardPosition = "top" | "next" | SwipeAction;

const DIRECTIONS: Record<SwipeAction, number> = { keep: 1, skip: -1 };

function ActionLabel({ action, offsetX }: { action: SwipeAction; offsetX: SharedValue<number> }): ReactNode {
  const direction = DIRECTIONS[action];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() * direction, [ACTIVATION_DISTANCE, COMMIT_DISTANCE / 1.5], [0, 1], "clamp"),
  }));
  return (
    <Animated.View aria-hidden style={[styles.actionLabel, styles[action], animatedStyle]}>
      <Text variant="heading" color="onAccent">
        {action === "keep" ? "Keep" : "Skip"}
      </Text>
    </Animated.View>
  );
}

interface SwipeCardProps {
  position: CardPosition;
  onSwipe(action: SwipeAction): void;
  children: ReactNode;
}

export function SwipeCard({ position, onSwipe, children }: SwipeCardProps): ReactNode {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const depth = useDerivedValue(() => withTiming(position === "next" ? 1 : 0));
  const isTop = position === "top";

  useEffect(() => {
    const exitDirection = position === "keep" || position === "skip" ? DIRECTIONS[position] : 0;
    offsetX.set(withTiming(exitDirection * width * 1.6, { duration: EXIT_DURATION_MS }));
  }, [position, offsetX, width]);

  const panGesture = Gesture.Pan()
    .enabled(isTop)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedX) >= COMMIT_DISTANCE)
        scheduleOnRN(onSwipe, projectedX > 0 ? "keep" : "skip");
      else offsetX.set(withSpring(0, { velocity: event.velocityX }));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: depth.get() * -8 },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT + depth.get() * NEXT_CARD_DEGREES}deg` },
      { scale: 1 - depth.get() * 0.04 },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View
        accessible={isTop}
        aria-hidden={!isTop}
        accessibilityActions={[
          { name: "keep", label: "Keep" },
          { name: "skip", label: "Skip" },
        ]}
        onAccessibilityAction={({ nativeEvent }) => onSwipe(nativeEvent.actionName === "keep" ? "keep" : "skip")}
        testID={isTop ? "deck-card" : undefined}
        style={[styles.card, { pointerEvents: isTop ? "auto" : "none" }, animatedStyle]}
      >
        {children}
        <ActionLabel action="keep" offsetX={offsetX} />
        <ActionLabel action="skip" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.artwork,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.18)",
    transformOrigin: "bottom",
  },
  actionLabel: {
    position: "absolute",
    bottom: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    pointerEvents: "none",
  },
  keep: { left: spacing.lg, backgroundColor: landscapeColors.accent, transform: [{ rotate: "-8deg" }] },
  skip: { right: spacing.lg, backgroundColor: landscapeColors.text, transform: [{ rotate: "8deg" }] },
});
