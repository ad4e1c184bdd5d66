import type { MilestoneState } from "@lampway/core";
import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Polygon, Stop } from "react-native-svg";

const OUTLINE_POINT_COUNT = 120;

/** A circle with nine regular ripples and four broad ones, like pressed wax. */
const OUTLINE_POINTS = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
  const radius = 29 + 1.15 * Math.sin(9 * angle) + 0.75 * Math.sin(4 * angle + 1);
  return `${(32 + radius * Math.cos(angle)).toFixed(2)},${(32 + radius * Math.sin(angle)).toFixed(2)}`;
}).join(" ");

const CROSS_PATH = "M32 20.5v23M24.5 28.5h15";
const BOOK_PATH =
  "M32 27c-2.5-2.6-6-3.2-10.5-3v15c4.5-.2 8 .4 10.5 3 2.5-2.6 6-3.2 10.5-3V24c-4.5-.2-8 .4-10.5 3Zm0 0v15";
const LOCK_PATH =
  "M27 30h10q2.5 0 2.5 2.5v6q0 2.5-2.5 2.5H27q-2.5 0-2.5-2.5v-6q0-2.5 2.5-2.5ZM27.5 30v-3a4.5 4.5 0 0 1 9 0v3";

const APPEARANCES = {
  sealed: {
    wax: ["#D2544B", "#8F2429"],
    groove: "#7A1C22",
    emblem: { d: CROSS_PATH, stroke: "#F7B9A6", strokeWidth: 3.2 },
  },
  unsealed: {
    wax: ["#FFE08A", "#E9A21B"],
    groove: "#B9790B",
    emblem: { d: BOOK_PATH, stroke: "#4A2F03", strokeWidth: 2 },
  },
  locked: {
    wax: ["#4A4A5A", "#2F2F3C"],
    groove: "#23232E",
    emblem: { d: LOCK_PATH, stroke: "#C4C4D0", strokeWidth: 2 },
  },
} as const;

interface SealProps {
  state: MilestoneState;
  size: number;
  /** Path data in the seal's 64 × 64 coordinates. Only the part inside it is drawn. */
  clipPathData?: string;
}

export function Seal({ state, size, clipPathData }: SealProps): ReactNode {
  const id = useId();
  const { wax, groove, emblem } = APPEARANCES[state];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={`${id}wax`} x1={0} y1={0} x2={0.8} y2={1}>
            <Stop offset={0} stopColor={wax[0]} />
            <Stop offset={1} stopColor={wax[1]} />
          </LinearGradient>
          {clipPathData !== undefined && (
            <ClipPath id={`${id}clip`}>
              <Path d={clipPathData} />
            </ClipPath>
          )}
        </Defs>
        <G fill="none" clipPath={clipPathData && `url(#${id}clip)`}>
          <Polygon points={OUTLINE_POINTS} fill={`url(#${id}wax)`} />
          <Circle cx={32.4} cy={32.7} r={20.5} stroke="#FFFFFF" strokeOpacity={0.28} strokeWidth={1.2} />
          <Circle cx={32} cy={32} r={20.5} stroke={groove} strokeWidth={1.4} />
          <Path {...emblem} strokeLinecap="round" strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}
