import type { Verse } from "./verse";

export interface VerseLibrary {
  verses: readonly Verse[];
  hasVerse(verseId: string): boolean;
  getVerse(verseId: string): Verse;
}

export function createVerseLibrary(verses: readonly Verse[]): VerseLibrary {
  const versesById = new Map(verses.map((verse) => [verse.id, verse]));
  return {
    verses,
    hasVerse: (verseId) => versesById.has(verseId),
    getVerse(verseId) {
      const verse = versesById.get(verseId);
      if (verse === undefined) throw new RangeError(`verseId "${verseId}" is not in the verse library`);
      return verse;
    },
  };
}
