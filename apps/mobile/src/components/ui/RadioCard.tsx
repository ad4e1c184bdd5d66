import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import { PressableCard } from "./Card";
import { Circle } from "./Circle";
import { Icon } from "./Icon";
import { CheckIcon } from "./icons";

const INDICATOR_SIZE = 24;

interface RadioCardProps {
  isChecked: boolean;
  onPress(): void;
  children: ReactNode;
}

export function RadioCard({ isChecked, onPress, children }: RadioCardProps): ReactNode {
  const colors = useColors();
  return (
    <PressableCard
      role="radio"
      aria-checked={isChecked}
      isHighlighted={isChecked}
      onPress={onPress}
      style={styles.card}
    >
      {isChecked ? (
        <Circle size={INDICATOR_SIZE} color="accent">
          <Icon glyph={CheckIcon} color="onAccent" size={15} />
        </Circle>
      ) : (
        <View style={[styles.emptyIndicator, { borderColor: colors.textSecondary }]} />
      )}
      <View style={styles.content}>{children}</View>
    </PressableCard>
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingVertical: spacing.gap },
  emptyIndicator: { width: INDICATOR_SIZE, height: INDICATOR_SIZE, borderRadius: radii.full, borderWidth: 1.5 },
  content: { flex: 1 },
});
