import { MOODS, type Mood } from "@lampway/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MOOD_LABELS } from "../../formatting/labels";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useRuntime } from "../../providers/RuntimeProvider";
import { sizes, spacing } from "../../theme";
import { CheckIcon, Icon, PressableCard, Text } from "../ui";
import { MoodEmblem } from "./MoodEmblem";

interface MoodPickerProps {
  value: Mood | null;
  onChange(mood: Mood): void;
}

export const MoodPicker = memo(function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const { haptics } = useRuntime().services;
  const { isNarrow, isShort, hasLargeText } = useScreenSize();

  function selectMood(mood: Mood): void {
    haptics.playSelection();
    onChange(mood);
  }

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.grid}>
      {MOODS.map((mood) => (
        <PressableCard
          key={mood}
          role="radio"
          aria-checked={mood === value}
          isHighlighted={mood === value}
          onPress={() => selectMood(mood)}
          style={[styles.option, { flexBasis: hasLargeText ? "100%" : "45%", padding: isShort ? 6 : 11 }]}
        >
          <MoodEmblem mood={mood} size={isShort ? 30 : 40} />
          <Text variant="bodyStrong" style={styles.label}>
            {MOOD_LABELS[mood]}
          </Text>
          {mood === value && !isNarrow && <Icon glyph={CheckIcon} color="accentText" size={sizes.smallIcon} />}
        </PressableCard>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  label: { flexGrow: 1, marginLeft: 10 },
});
