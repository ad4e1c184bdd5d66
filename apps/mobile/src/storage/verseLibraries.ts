import { createVerseLibrary, type Translation, type Verse, type VerseLibrary } from "@lampway/core";

// Each `require` runs on first use, so the translation that is not chosen is never evaluated.
const VERSE_LOADERS: Record<Translation, () => Verse[]> = {
  web: () => require("@lampway/core/data/world-english-bible.json"),
  kjv: () => require("@lampway/core/data/king-james-version.json"),
};

const libraries: Partial<Record<Translation, VerseLibrary>> = {};

export function getVerseLibrary(translation: Translation): VerseLibrary {
  return (libraries[translation] ??= createVerseLibrary(VERSE_LOADERS[translation]()));
}
