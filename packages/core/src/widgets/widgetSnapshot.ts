import type { LocalDate } from "../dates/localDate";
import type { DayRecord } from "../days/dayRecord";
import { getUnsealedVerses } from "../days/milestones";
import { addDayToTally, getStreak } from "../days/streak";
import type { HistorySummary } from "../history/historySummary";
import { formatReference } from "../verses/formatReference";
import { getPaletteMood } from "../verses/paletteMood";
import type { Mood, Verse } from "../verses/verse";
import type { VerseLibrary } from "../verses/verseLibrary";
import { createExcerpt } from "./createExcerpt";

/** About four lines of the medium widget on the smallest iPhone. */
const MAX_EXCERPT_LENGTH = 140;

export interface WidgetVerse {
  reference: string;
  excerpt: string;
  /** The verse's own first tag, never the day's mood. */
  palette: Mood;
}

/**
 * Everything that the widgets draw. Other apps can read an Android widget, so it holds no mood check-in or note.
 * WidgetSnapshot.swift decodes the same fields.
 */
export interface WidgetSnapshot {
  date: LocalDate;
  steps: number;
  goalSteps: number;
  /** The goal of the days after `date`. */
  nextGoalSteps: number;
  /** The current streak as of `date`. */
  streak: number;
  lastGoalMetDate: LocalDate | null;
  /** The latest unsealed verse. */
  verse: WidgetVerse | null;
}

export interface WidgetSnapshotSource {
  today: DayRecord;
  pastSummary: HistorySummary;
  nextGoalSteps: number;
  library: VerseLibrary;
}

export function createWidgetVerse(verse: Verse): WidgetVerse {
  return {
    reference: formatReference(verse),
    excerpt: createExcerpt(verse.text, MAX_EXCERPT_LENGTH),
    palette: getPaletteMood(verse, null),
  };
}

export function createWidgetSnapshot(source: WidgetSnapshotSource): WidgetSnapshot {
  const { today, pastSummary, nextGoalSteps, library } = source;
  const streakTally = addDayToTally(pastSummary.streakTally, today);
  const latestUnsealed = getUnsealedVerses(today).at(-1) ?? pastSummary.unsealedVerses[0];
  return {
    date: today.date,
    steps: today.steps,
    goalSteps: today.goalSteps,
    nextGoalSteps,
    streak: getStreak(streakTally, today.date).current,
    lastGoalMetDate: streakTally.lastGoalMetDate,
    verse: latestUnsealed === undefined ? null : createWidgetVerse(library.getVerse(latestUnsealed.verseId)),
  };
}
