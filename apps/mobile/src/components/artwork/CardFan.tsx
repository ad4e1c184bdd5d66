import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../../theme";
import { Circle, Icon, type IconComponent } from "../ui";
import { LandscapeTile } from "./LandscapeTile";
import { Seal } from "./Seal";

const CARD_SIZE = { width: 124, height: 172 };
const EMBLEM_SIZE = 62;

/** The picture of the empty and finished states. The front card shows `icon`, or else a seal. */
export function CardFan({ icon }: { icon?: IconComponent }): ReactNode {
  return (
    <View aria-hidden style={styles.fan}>
      <LandscapeTile {...CARD_SIZE} palette="anxious" style={[styles.card, styles.leftCard]} />
      <LandscapeTile {...CARD_SIZE} palette="grateful" style={[styles.card, styles.rightCard]} />
      <LandscapeTile {...CARD_SIZE} palette="hopeful" style={styles.card}>
        {icon ? (
          <Circle size={EMBLEM_SIZE} color="accent">
            <Icon glyph={icon} color="onAccent" size={26} />
          </Circle>
        ) : (
          <Seal state="sealed" size={EMBLEM_SIZE} />
        )}
      </LandscapeTile>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 260, height: 196, alignItems: "center" },
  card: { position: "absolute", borderRadius: radii.card, boxShadow: "0 6px 16px rgba(0, 0, 0, 0.22)" },
  leftCard: { transform: [{ translateX: -52 }, { translateY: 12 }, { rotate: "-12deg" }] },
  rightCard: { transform: [{ translateX: 52 }, { translateY: 12 }, { rotate: "12deg" }] },
});
