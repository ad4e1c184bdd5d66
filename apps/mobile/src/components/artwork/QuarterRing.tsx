import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { getFilledLength, getRingArcs, type RingArc } from "../../artwork/ringGeometry";
import { useColors } from "../../theme";

const FILL_DURATION_MS = 400;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ArcFillProps {
  arc: RingArc;
  progress: number;
}

/** An empty arc is transparent, because a dash of length 0 still draws its round cap. */
function getFillProps(arc: RingArc, progress: number): { strokeDashoffset: number; opacity: number } {
  "worklet";
  const filledLength = getFilledLength(arc, progress);
  return { strokeDashoffset: arc.length - filledLength, opacity: filledLength > 0 ? 1 : 0 };
}

function StaticArcFill({ arc, progress }: ArcFillProps): ReactNode {
  return <Path d={arc.path} strokeDasharray={[arc.length, 2 * arc.length]} {...getFillProps(arc, progress)} />;
}

function AnimatedArcFill({ arc, progress }: ArcFillProps): ReactNode {
  const animatedProgress = useDerivedValue(() => withTiming(progress, { duration: FILL_DURATION_MS }));
  const animatedProps = useAnimatedProps(() => getFillProps(arc, animatedProgress.get()));
  return <AnimatedPath d={arc.path} strokeDasharray={[arc.length, 2 * arc.length]} animatedProps={animatedProps} />;
}

interface QuarterRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  isAnimated?: boolean;
  children?: ReactNode;
}

export function QuarterRing({
  progress,
  size,
  strokeWidth,
  isAnimated = false,
  children,
}: QuarterRingProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const arcs = getRingArcs(size, strokeWidth);
  const ArcFill = isAnimated ? AnimatedArcFill : StaticArcFill;

  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={size}>
              <Stop offset={0} stopColor={colors.ringStart} />
              <Stop offset={1} stopColor={colors.ringEnd} />
            </LinearGradient>
          </Defs>
          <G fill="none" stroke={`url(#${gradientId})`} strokeWidth={strokeWidth} strokeLinecap="round">
            <Path d={arcs.map((arc) => arc.path).join("")} stroke={colors.border} />
            {arcs.map((arc) => (
              <ArcFill key={arc.index} arc={arc} progress={progress} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
