import type { Verse } from "@lampway/core";
import { useEffect, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { useScreenSize } from "../../hooks/useScreenSize";
import { landscapeColors, spacing } from "../../theme";
import { Seal } from "../artwork/Seal";
import { VerseDisplay } from "./VerseDisplay";

const DURATION_MS = 950;
const CRACK_LINE = "M33 0L29 14L36 24L28 35L35 46L30 64";

/** Each property lists its value at each of `times`, which are fractions of the duration. */
interface Keyframes {
  times: number[];
  opacity: number[];
  scale?: number[];
  x?: number[];
  y?: number[];
  degrees?: number[];
}

function getHalfKeyframes(direction: -1 | 1): Keyframes {
  return {
    times: [0, 0.2, 0.32, 0.45, 0.6],
    opacity: [1, 1, 1, 0.9, 0],
    scale: [1.1, 1.25, 1.25, 1.2, 1.1],
    x: [0, 0, 7, 20, 32].map((x) => x * direction),
    y: [0, 0, 0, 16, 60],
    degrees: [0, 0, 7, 18, 34].map((degrees) => degrees * direction),
  };
}

const LEFT_HALF = getHalfKeyframes(-1);
const RIGHT_HALF = getHalfKeyframes(1);
const GLOW: Keyframes = { times: [0.2, 0.5, 1], opacity: [0, 1, 0.4], scale: [0.6, 2.2, 1.65] };
const GOLD_SEAL: Keyframes = { times: [0.35, 0.65, 0.85], opacity: [0, 1, 1], scale: [0.6, 1.12, 1] };
const VERSE: Keyframes = { times: [0.5, 0.8, 1], opacity: [0, 0.85, 1], y: [16, 3, 0] };

interface AnimatedLayerProps {
  time: SharedValue<number>;
  keyframes: Keyframes;
  isOverlay?: boolean;
  children: ReactNode;
}

/** With reduced motion, only the opacity changes. */
function AnimatedLayer({ time, keyframes, isOverlay = true, children }: AnimatedLayerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const getValue = (values: number[] | undefined, restingValue: number): number =>
      values === undefined ? restingValue : interpolate(time.get(), keyframes.times, values, "clamp");
    const opacity = getValue(keyframes.opacity, 1);
    if (isMotionReduced) return { opacity };
    return {
      opacity,
      transform: [
        { translateX: getValue(keyframes.x, 0) },
        { translateY: getValue(keyframes.y, 0) },
        { rotate: `${getValue(keyframes.degrees, 0)}deg` },
        { scale: getValue(keyframes.scale, 1) },
      ],
    };
  });
  return <Animated.View style={[isOverlay ? styles.overlay : styles.verse, animatedStyle]}>{children}</Animated.View>;
}

function Glow({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={landscapeColors.accentText} stopOpacity={0.9} />
          <Stop offset={1} stopColor={landscapeColors.accentText} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** On mount, breaks a red seal, settles a gold one in its place, and fades `verse` in below it. */
export function UnsealAnimation({ verse }: { verse: Verse }): ReactNode {
  const size = useScreenSize().isShort ? 52 : 72;
  const topMargin = size / 3;
  const time = useSharedValue(0);

  useEffect(() => {
    time.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [time]);

  return (
    <>
      <View aria-hidden style={{ width: size, height: size, marginTop: topMargin }}>
        <AnimatedLayer time={time} keyframes={GLOW}>
          <Glow size={size} />
        </AnimatedLayer>
        <AnimatedLayer time={time} keyframes={GOLD_SEAL}>
          <Seal state="unsealed" size={size} />
        </AnimatedLayer>
        <AnimatedLayer time={time} keyframes={LEFT_HALF}>
          <Seal state="sealed" size={size} clipPathData={`${CRACK_LINE}H0V0Z`} />
        </AnimatedLayer>
        <AnimatedLayer time={time} keyframes={RIGHT_HALF}>
          <Seal state="sealed" size={size} clipPathData={`${CRACK_LINE}H64V0Z`} />
        </AnimatedLayer>
      </View>
      <AnimatedLayer time={time} keyframes={VERSE} isOverlay={false}>
        <VerseDisplay verse={verse} reservedHeight={size + topMargin + spacing.md} />
      </AnimatedLayer>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  verse: { alignSelf: "stretch" },
});
