import { getMonthWeeks, getYearMonth, shiftDate, shiftMonth, type LocalDate } from "@lampway/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDateWithWeekday, formatMonthAndYear, formatWeekdayInitial } from "../../formatting/dates";
import { formatCount } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useTodayDate } from "../../hooks/useToday";
import { useRuntime } from "../../providers/RuntimeProvider";
import { selectDay, selectFirstMonth } from "../../stores/daySelectors";
import { sizes, spacing } from "../../theme";
import { Card, ChevronLeftIcon, ChevronRightIcon, IconButton, SpringPressable, Text } from "../ui";
import { DayRing } from "./DayRing";

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

function TextCell({ text }: { text: string }): ReactNode {
  return (
    <View aria-hidden style={styles.cell}>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const DayCell = memo(function DayCell({ date, isSelected, onSelect }: DayCellProps): ReactNode {
  const day = useAppStore("days", (state) => selectDay(state, date));
  const isFuture = date > useTodayDate();
  const dayNumber = String(Number(date.slice(-2)));
  if (isFuture) return <TextCell text={dayNumber} />;

  const label = `${formatDateWithWeekday(date)}, ${formatCount(day?.steps ?? 0, "step")}${day?.goalMet ? ", goal met" : ""}`;
  return (
    <SpringPressable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <DayRing date={date} label={dayNumber} isSelected={isSelected} />
    </SpringPressable>
  );
});

interface MonthCalendarProps {
  /** The calendar shows this date's month. */
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps): ReactNode {
  const { system } = useRuntime().services;
  const todayDate = useTodayDate();
  const firstMonth = useAppStore("days", selectFirstMonth);
  const month = getYearMonth(selectedDate);
  const weeks = getMonthWeeks(month, system.getFirstWeekday());

  function selectMonth(monthOffset: -1 | 1): void {
    const lastDate = shiftDate(`${shiftMonth(month, monthOffset + 1)}-01`, -1);
    onSelect(lastDate < todayDate ? lastDate : todayDate);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          background="surface"
          disabled={month <= firstMonth}
          onPress={() => selectMonth(-1)}
        />
        <Text variant="heading" role="heading" align="center" style={styles.title}>
          {formatMonthAndYear(selectedDate)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          background="surface"
          disabled={month >= getYearMonth(todayDate)}
          onPress={() => selectMonth(1)}
        />
      </View>
      <View style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <TextCell key={date} text={formatWeekdayInitial(date)} />
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            getYearMonth(date) === month ? (
              <DayCell key={date} date={date} isSelected={date === selectedDate} onSelect={onSelect} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  weekdays: { flexDirection: "row", height: 28 },
  week: { flexDirection: "row", height: sizes.touchTarget },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
});
