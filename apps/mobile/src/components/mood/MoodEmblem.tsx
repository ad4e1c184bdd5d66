import type { Mood } from "@lampway/core";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { ColorOverrideContext, landscapeColors, palettes } from "../../theme";
import { Icon } from "../ui";
import { MOOD_ICONS } from "./moodIcons";

export function MoodEmblem({ mood, size }: { mood: Mood; size: number }): ReactNode {
  const gradientId = useId();
  const { sky } = palettes[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.25} stopColor={sky[1]} />
            <Stop offset={1} stopColor={sky[2]} />
          </LinearGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.icon}>
        <ColorOverrideContext value={landscapeColors}>
          <Icon glyph={MOOD_ICONS[mood]} size={size / 2} />
        </ColorOverrideContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
