import {
  addDayToTally,
  getStreak,
  getUnsealedVerses,
  getYearMonth,
  type DayRecord,
  type LocalDate,
  type MilestoneKey,
  type Streak,
  type UnsealedVerse,
  type YearMonth,
} from "@lampway/core";

import type { DayState } from "./dayStore";

/** Returns null for a future record, which a corrected clock or westward travel can leave. */
export function selectDay(state: DayState, date: LocalDate): DayRecord | null {
  if (date > state.todayDate) return null;
  return state.daysByMonth[getYearMonth(date)]?.findLast((day) => day.date === date) ?? null;
}

export function selectToday(state: DayState): DayRecord | null {
  return selectDay(state, state.todayDate);
}

export function selectUnsealedVerse(state: DayState, { date, index }: MilestoneKey): UnsealedVerse | null {
  const day = selectDay(state, date);
  return (day && getUnsealedVerses(day).find((verse) => verse.index === index)) ?? null;
}

export function selectStreak(state: DayState): Streak {
  const today = { date: state.todayDate, goalMet: selectToday(state)?.goalMet ?? false };
  return getStreak(addDayToTally(state.pastSummary.streakTally, today), state.todayDate);
}

export function selectFirstMonth({ unloadedMonths, daysByMonth, todayDate }: DayState): YearMonth {
  const months = [...unloadedMonths.slice(0, 1), ...Object.keys(daysByMonth)];
  return months.reduce((first, month) => (month < first ? month : first), getYearMonth(todayDate));
}
