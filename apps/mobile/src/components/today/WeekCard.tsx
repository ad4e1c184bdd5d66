import { getWeekDates } from "@lampway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatWeekdayInitial } from "../../formatting/dates";
import { formatCount } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useTodayDate } from "../../hooks/useToday";
import { useRuntime } from "../../providers/RuntimeProvider";
import { selectDay } from "../../stores/daySelectors";
import { spacing } from "../../theme";
import { DayRing } from "../history/DayRing";
import { PressableCard } from "../ui";

export function WeekCard(): ReactNode {
  const { system } = useRuntime().services;
  const todayDate = useTodayDate();
  const dates = getWeekDates(todayDate, system.getFirstWeekday());
  const metDayCount = useAppStore("days", (state) => dates.filter((date) => selectDay(state, date)?.goalMet).length);

  return (
    <PressableCard
      aria-label={`History. Goal met on ${formatCount(metDayCount, "day")} this week`}
      onPress={() => router.navigate("/history")}
      style={styles.card}
    >
      {dates.map((date) => (
        <DayRing key={date} date={date} label={formatWeekdayInitial(date)} isSelected={date === todayDate} />
      ))}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", justifyContent: "space-between", padding: spacing.gap },
});
