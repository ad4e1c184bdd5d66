import type { Mood, Verse } from "./verse";

const RETIRED_VERSE_PALETTE: Mood = "hopeful";

/** Returns `dayMood` if the verse carries that tag, otherwise the verse's first tag. */
export function getPaletteMood(verse: Verse, dayMood: Mood | null): Mood {
  if (dayMood !== null && verse.moods.includes(dayMood)) return dayMood;
  return verse.moods[0] ?? RETIRED_VERSE_PALETTE;
}
