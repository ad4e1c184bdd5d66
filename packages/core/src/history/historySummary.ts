import type { LocalDate } from "../dates/localDate";
import type { DayRecord } from "../days/dayRecord";
import { getUnsealedVerses, type UnsealedVerse } from "../days/milestones";
import { addDayToTally, EMPTY_STREAK_TALLY, type StreakTally } from "../days/streak";

/** What the app needs of all days before `endDate`. Its size is bounded by the verse library, not by the day count. */
export interface HistorySummary {
  /** Exclusive. */
  endDate: LocalDate;
  streakTally: StreakTally;
  unsealedCount: number;
  /** The latest unsealing of each verse, newest first. */
  unsealedVerses: readonly UnsealedVerse[];
}

export const EMPTY_HISTORY_SUMMARY: HistorySummary = {
  endDate: "0001-01-01",
  streakTally: EMPTY_STREAK_TALLY,
  unsealedCount: 0,
  unsealedVerses: [],
};

/** Puts `laterVerses` (oldest first) in front of `verses` (newest first), keeping each verse's latest unsealing. */
export function prependUnsealedVerses(
  verses: readonly UnsealedVerse[],
  laterVerses: readonly UnsealedVerse[],
): UnsealedVerse[] {
  const latestByVerseId = new Map<string, UnsealedVerse>();
  for (const verse of [...laterVerses].reverse().concat(verses)) {
    if (!latestByVerseId.has(verse.verseId)) latestByVerseId.set(verse.verseId, verse);
  }
  return [...latestByVerseId.values()];
}

/** Adds those of `days` (oldest first) that lie in [summary.endDate, endDate). */
export function extendSummary(summary: HistorySummary, days: readonly DayRecord[], endDate: LocalDate): HistorySummary {
  if (endDate < summary.endDate) {
    throw new RangeError(`endDate must not precede summary.endDate ${summary.endDate}, received ${endDate}`);
  }
  if (endDate === summary.endDate) return summary;

  const addedDays = days.filter((day) => day.date >= summary.endDate && day.date < endDate);
  const addedVerses = addedDays.flatMap(getUnsealedVerses);
  return {
    endDate,
    streakTally: addedDays.reduce(addDayToTally, summary.streakTally),
    unsealedCount: summary.unsealedCount + addedVerses.length,
    unsealedVerses: prependUnsealedVerses(summary.unsealedVerses, addedVerses),
  };
}
