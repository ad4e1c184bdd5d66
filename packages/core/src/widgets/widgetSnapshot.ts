import type { LocalDate } from "../dates/localDate";
import type { DayRecord } from "../days/dayRecord";
import { getUnsealedVerses } from "../days/milestones";
import { addDayToTally, getStreak } from "../days/streak";
import type { HistorySummary } from "../history/historySummary";
import { formatReference } from "../verses/formatReference";
import type { Mood } from "../verses/verse";
import type { VerseLibrary } from "../verses/verseLibrary";
import { getPaletteMood } from "../verses/paletteMood";

/** Everything that the widgets draw. Other apps can read an Android widget, so it holds no mood check-in or note. */
export interface WidgetSnapshot {
  date: LocalDate;
  steps: number;
  goalSteps: number;
  /** The goal of the days after `date`. */
  nextGoalSteps: number;
  /** The current streak as of `date`. */
  streak: number;
  lastGoalMetDate: LocalDate | null;
  /** The latest unsealed verse. `palette` is the verse's own first tag, never the day's mood. */
  verse: { reference: string; excerpt: string; palette: Mood } | null;
}

export interface WidgetSnapshotSource {
  today: DayRecord;
  pastSummary: HistorySummary;
  nextGoalSteps: number;
  library: VerseLibrary;
}

export function createWidgetSnapshot(source: WidgetSnapshotSource): WidgetSnapshot {
  const { today, pastSummary, nextGoalSteps, library } = source;
  const streakTally = addDayToTally(pastSummary.streakTally, today);
  const latestUnsealed = getUnsealedVerses(today).at(-1) ?? pastSummary.unsealedVerses[0];
  const verse = latestUnsealed === undefined ? null : library.getVerse(latestUnsealed.verseId);
  return {
    date: today.date,
    steps: today.steps,
    goalSteps: today.goalSteps,
    nextGoalSteps,
    streak: getStreak(streakTally, today.date).current,
    lastGoalMetDate: streakTally.lastGoalMetDate,
    verse: verse && { reference: formatReference(verse), excerpt: verse.text, palette: getPaletteMood(verse, null) },
  };
}
