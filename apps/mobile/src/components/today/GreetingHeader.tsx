import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDateWithWeekday, getGreeting } from "../../formatting/dates";
import { formatCount } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useCurrentTimeMs } from "../../hooks/useCurrentTimeMs";
import { useTodayDate } from "../../hooks/useToday";
import { selectStreak } from "../../stores/daySelectors";
import { radii, sizes, spacing, useColors } from "../../theme";
import { FlameIcon, Icon, PageTitle, SpringPressable, Text } from "../ui";

const GREETING_REFRESH_INTERVAL_MS = 60_000;

function StreakButton(): ReactNode {
  const colors = useColors();
  const streakDays = useAppStore("days", (state) => selectStreak(state).current);
  const textColor = streakDays > 0 ? "accentText" : "textSecondary";
  const label = formatCount(streakDays, "day");

  return (
    <SpringPressable
      aria-label={`Streak, ${label}`}
      accessibilityHint="Opens History"
      onPress={() => router.navigate("/history")}
      style={styles.streakButton}
    >
      <View style={[styles.streakPill, { backgroundColor: streakDays > 0 ? colors.accentTint : colors.fill }]}>
        <Icon glyph={FlameIcon} color={textColor} size={sizes.smallIcon} />
        <Text testID="streak-count" variant="smallStrong" color={textColor}>
          {label}
        </Text>
      </View>
    </SpringPressable>
  );
}

export function GreetingHeader(): ReactNode {
  const todayDate = useTodayDate();
  const hour = new Date(useCurrentTimeMs(GREETING_REFRESH_INTERVAL_MS)).getHours();
  return (
    <View style={styles.header}>
      <PageTitle overline={formatDateWithWeekday(todayDate)} title={getGreeting(hour)} />
      <StreakButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  streakButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
  streakPill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
