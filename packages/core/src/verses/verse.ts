export const MOODS = ["anxious", "weary", "grateful", "joyful", "lonely", "hopeful", "grieving", "restless"] as const;

export type Mood = (typeof MOODS)[number];

export const TRANSLATIONS = ["web", "kjv"] as const;

/** The World English Bible or the King James Version. */
export type Translation = (typeof TRANSLATIONS)[number];

export interface Verse {
  /** Permanent, and the same in every translation. */
  id: string;
  book: string;
  chapter: number;
  /** One verse number or a range, such as "5-6". */
  verse: string;
  text: string;
  /** Empty for a retired passage, which stays readable but is never selected. */
  moods: Mood[];
}
