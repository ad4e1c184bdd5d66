import { shiftDate, type LocalDate } from "../dates/localDate";
import type { DayRecord } from "./dayRecord";

export interface Streak {
  current: number;
  best: number;
}

/** The accumulator of a reduction over day records in date order. */
export interface StreakTally {
  lastGoalMetDate: LocalDate | null;
  /** Consecutive met days ending on `lastGoalMetDate`. */
  latestLength: number;
  bestLength: number;
}

export const EMPTY_STREAK_TALLY: StreakTally = { lastGoalMetDate: null, latestLength: 0, bestLength: 0 };

/** `day` must be later than every day already in `tally`. */
export function addDayToTally(tally: StreakTally, day: Pick<DayRecord, "date" | "goalMet">): StreakTally {
  if (!day.goalMet) return tally;
  const latestLength = tally.lastGoalMetDate === shiftDate(day.date, -1) ? tally.latestLength + 1 : 1;
  return { lastGoalMetDate: day.date, latestLength, bestLength: Math.max(tally.bestLength, latestLength) };
}

export function getStreak(tally: StreakTally, todayDate: LocalDate): Streak {
  const isUnbroken = tally.lastGoalMetDate === todayDate || tally.lastGoalMetDate === shiftDate(todayDate, -1);
  return { current: isUnbroken ? tally.latestLength : 0, best: tally.bestLength };
}
