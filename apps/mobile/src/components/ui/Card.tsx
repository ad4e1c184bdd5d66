import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import { SpringPressable, type SpringPressableProps } from "./SpringPressable";

interface HighlightProps {
  isHighlighted?: boolean;
}

function useCardStyle(isHighlighted = false): ViewStyle[] {
  const colors = useColors();
  return isHighlighted
    ? [styles.card, { backgroundColor: colors.accentTint, borderColor: colors.accent }]
    : [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
}

export function Card({ isHighlighted, style, ...props }: ViewProps & HighlightProps): ReactNode {
  return <View style={[useCardStyle(isHighlighted), style]} {...props} />;
}

export function PressableCard({ isHighlighted, style, ...props }: SpringPressableProps & HighlightProps): ReactNode {
  return <SpringPressable style={[useCardStyle(isHighlighted), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: "0 2px 8px rgba(24, 24, 27, 0.04)",
  },
});
