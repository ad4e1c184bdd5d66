import type { DayRecord } from "../days/dayRecord";
import type { UnsealedVerse } from "../days/milestones";
import type { VerseLibrary } from "./verseLibrary";

const UTC_DAY_MS = 24 * 60 * 60 * 1000;

interface VerseForNowSource {
  unsealedVerses: readonly UnsealedVerse[];
  keptVerseIds: ReadonlySet<string>;
  library: VerseLibrary;
}

/** Selects an already unsealed verse that carries today's mood, a kept one if there is any. It rotates daily. */
export function selectVerseForNow(
  { date, mood, milestones }: Pick<DayRecord, "date" | "mood" | "milestones">,
  { unsealedVerses, keptVerseIds, library }: VerseForNowSource,
): UnsealedVerse | null {
  if (mood === null) return null;
  // A verse that unsealed months ago can be behind one of today's seals again.
  const sealedIds = milestones.filter((record) => record.unsealedAt === null).map((record) => record.verseId);
  const moodVerses = unsealedVerses.filter(
    ({ verseId }) => library.getVerse(verseId).moods.includes(mood) && !sealedIds.includes(verseId),
  );
  const keptVerses = moodVerses.filter(({ verseId }) => keptVerseIds.has(verseId));
  const candidates = keptVerses.length > 0 ? keptVerses : moodVerses;
  const dayNumber = Date.parse(`${date}T00:00:00Z`) / UTC_DAY_MS;
  return candidates[dayNumber % candidates.length] ?? null;
}
