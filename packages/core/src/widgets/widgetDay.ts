import { shiftDate, type LocalDate } from "../dates/localDate";
import type { WidgetSnapshot } from "./widgetSnapshot";

/** What the steps widget shows on one date. */
export interface WidgetDay {
  steps: number;
  goalSteps: number;
  goalMet: boolean;
  /** Null when steps taken after the snapshot could have continued the streak, so that 0 might be wrong. */
  streak: number | null;
}

/** Returns what `snapshot` implies for `date`. WidgetDay.swift applies the same rules. */
export function getWidgetDay(snapshot: WidgetSnapshot, date: LocalDate): WidgetDay {
  const { steps, goalSteps, nextGoalSteps, streak, lastGoalMetDate } = snapshot;
  if (date === snapshot.date) return { steps, goalSteps, goalMet: lastGoalMetDate === date, streak };

  const isStreakKnown = lastGoalMetDate === snapshot.date && date === shiftDate(snapshot.date, 1);
  return { steps: 0, goalSteps: nextGoalSteps, goalMet: false, streak: isStreakKnown ? streak : null };
}
