import type { Mood } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { landscapeColors, radii } from "../../theme";
import { QuarterRing } from "../artwork/QuarterRing";
import { Seal } from "../artwork/Seal";
import { MoodEmblem } from "../mood/MoodEmblem";
import { HeadphonesIcon, Icon } from "../ui";

/** Every picture is 170 points high at scale 1. */
export const PICTURE_HEIGHT = 170;

interface PictureProps {
  scale: number;
}

const PATH_SEALS = [
  { state: "sealed", size: 24, offsetX: -4 },
  { state: "sealed", size: 38, offsetX: 6 },
  { state: "unsealed", size: 62, offsetX: 4 },
] as const;

export function SealsPicture({ scale }: PictureProps): ReactNode {
  return (
    <View style={[styles.column, { gap: 14 * scale }]}>
      {PATH_SEALS.map(({ state, size, offsetX }) => (
        <View key={size} style={{ left: offsetX }}>
          <Seal state={state} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

const MOOD_SIZES: [Mood, number][] = [
  ["grateful", 40],
  ["weary", 54],
  ["anxious", 84],
  ["joyful", 54],
  ["lonely", 40],
];

export function MoodsPicture({ scale }: PictureProps): ReactNode {
  const emblemScale = Math.max(scale, 0.75);
  return (
    <View style={[styles.row, { gap: 10 * emblemScale }]}>
      {MOOD_SIZES.map(([mood, size]) => (
        <MoodEmblem key={mood} mood={mood} size={size * emblemScale} />
      ))}
    </View>
  );
}

const BAR_HEIGHTS = [10, 22, 14, 38, 26, 54];

function SoundBars({ heights }: { heights: number[] }): ReactNode {
  return heights.map((height) => <View key={height} style={[styles.bar, { height, opacity: 0.25 + height / 90 }]} />);
}

export function ListeningPicture({ scale }: PictureProps): ReactNode {
  const ringSize = Math.max(120 * scale, 76);
  return (
    <View style={[styles.row, styles.soundWave]}>
      <SoundBars heights={BAR_HEIGHTS} />
      <QuarterRing progress={0.62} size={ringSize} strokeWidth={ringSize / 14}>
        <Icon glyph={HeadphonesIcon} size={ringSize * 0.38} />
      </QuarterRing>
      <SoundBars heights={[...BAR_HEIGHTS].reverse()} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center" },
  row: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  soundWave: { gap: 10 },
  bar: { width: 4, borderRadius: radii.full, backgroundColor: landscapeColors.accentText },
});
