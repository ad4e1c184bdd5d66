import { shiftDate, type LocalDate } from "../dates/localDate";
import type { Mood, Verse } from "./verse";

const REPEAT_WINDOW_DAYS = 60;

export interface SelectionContext {
  verses: readonly Verse[];
  /** The latest unsealing of each verse on earlier days, newest first. */
  shownVerses: readonly { verseId: string; date: LocalDate }[];
  /** Returns a number in [0, 1). */
  getRandomFraction: () => number;
}

interface SelectionRequest {
  date: LocalDate;
  mood: Mood | null;
  excludedIds: readonly string[];
}

function isInPool(verse: Verse, mood: Mood | null): boolean {
  return mood === null ? verse.moods.length > 0 : verse.moods.includes(mood);
}

/** Selects at random among the mood's verses not shown in the repeat window, or else the least recently shown one. */
export function selectVerseId({ date, mood, excludedIds }: SelectionRequest, context: SelectionContext): string {
  const poolIds = context.verses
    .filter((verse) => isInPool(verse, mood) && !excludedIds.includes(verse.id))
    .map((verse) => verse.id);
  const windowStartDate = shiftDate(date, -REPEAT_WINDOW_DAYS);
  const recentIds = new Set(
    context.shownVerses.filter((shown) => shown.date >= windowStartDate).map((shown) => shown.verseId),
  );

  const eligibleIds = poolIds.filter((verseId) => !recentIds.has(verseId));
  const verseId =
    eligibleIds.length > 0
      ? eligibleIds[Math.floor(context.getRandomFraction() * eligibleIds.length)]
      : [...recentIds].findLast((recentId) => poolIds.includes(recentId));
  if (verseId === undefined) {
    throw new RangeError(`The pool for mood "${mood}" has no verse outside ${excludedIds.length} excludedIds`);
  }
  return verseId;
}
