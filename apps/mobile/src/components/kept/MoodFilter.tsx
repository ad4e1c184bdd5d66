import type { Mood } from "@lampway/core";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MOOD_LABELS } from "../../formatting/labels";
import { radii, sizes, spacing, useColors } from "../../theme";
import { SpringPressable, Text } from "../ui";

interface MoodFilterProps {
  moods: readonly Mood[];
  /** Null shows every verse. */
  value: Mood | null;
  onChange(mood: Mood | null): void;
}

export function MoodFilter({ moods, value, onChange }: MoodFilterProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Filter by mood">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {[null, ...moods].map((mood) => (
          <SpringPressable
            key={mood ?? "all"}
            role="radio"
            aria-checked={mood === value}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.chip, { backgroundColor: mood === value ? colors.text : colors.fill }]}>
              <Text variant="smallStrong" color={mood === value ? "background" : "text"}>
                {mood === null ? "All" : MOOD_LABELS[mood]}
              </Text>
            </View>
          </SpringPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  option: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.full },
});
