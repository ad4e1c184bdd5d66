import { FREE_MILESTONE_COUNT, MILESTONE_INDEXES } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing, type Colors } from "../../theme";
import { Card, CheckIcon, Icon, MinusIcon, Text } from "../ui";

const FEATURES = [
  { name: "Verses read aloud each day", free: FREE_MILESTONE_COUNT, plus: MILESTONE_INDEXES.length },
  { name: "Guided walk", free: false, plus: true },
  { name: "Goal, ring and streak", free: true, plus: true },
  { name: "Moods, deck and widgets", free: true, plus: true },
];

function describeValue(value: number | boolean): string {
  if (typeof value === "number") return String(value);
  return value ? "included" : "not included";
}

function ValueCell({ value, color }: { value: number | boolean; color: keyof Colors }): ReactNode {
  return (
    <View style={styles.cell}>
      {typeof value === "number" ? (
        <Text variant="bodyStrong" color={color}>
          {value}
        </Text>
      ) : (
        <Icon glyph={value ? CheckIcon : MinusIcon} color={color} size={18} />
      )}
    </View>
  );
}

function HeaderCell({ text, color }: { text: string; color: keyof Colors }): ReactNode {
  return (
    <Text
      variant="label"
      color={color}
      align="center"
      maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </Text>
  );
}

export function TierComparison(): ReactNode {
  const { isShort, isNarrow } = useScreenSize();
  return (
    <Card style={[styles.table, { gap: isShort ? spacing.xs : spacing.sm }]}>
      <View aria-hidden style={styles.row}>
        <HeaderCell text="Free" color="textSecondary" />
        <HeaderCell text="Plus" color="accentText" />
      </View>
      {FEATURES.map(({ name, free, plus }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name}. Free: ${describeValue(free)}. Plus: ${describeValue(plus)}.`}
          style={styles.row}
        >
          <Text variant={isNarrow ? "small" : "body"} style={styles.name}>
            {name}
          </Text>
          <ValueCell value={free} color="textSecondary" />
          <ValueCell value={plus} color="accentText" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: spacing.gap, paddingRight: spacing.sm, paddingLeft: spacing.gap },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  name: { flex: 1 },
  cell: { width: 40, alignItems: "center" },
});
