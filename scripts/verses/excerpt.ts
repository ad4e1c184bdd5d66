import { extractVerseText, normalizeSpacing } from "./osisText";
import type { Passage } from "./passageList";
import type { MarkupByReference } from "./swordModule";

export interface Excerpt {
  /** The passage with all of the source's quotation marks. */
  text: string;
  /** The verse before the passage, or "" at the start of a book. */
  precedingText: string;
}

function findPrecedingReference(markupByReference: MarkupByReference, passage: Passage): string {
  const { book, chapter, firstVerse } = passage;
  if (firstVerse > 1) return `${book} ${chapter}:${firstVerse - 1}`;

  let lastVerse = 1;
  while (markupByReference.has(`${book} ${chapter - 1}:${lastVerse + 1}`)) lastVerse += 1;
  return `${book} ${chapter - 1}:${lastVerse}`;
}

/** Returns null when the translation lacks any verse of `passage`. */
export function readExcerpt(markupByReference: MarkupByReference, passage: Passage): Excerpt | null {
  const readText = (reference: string): string => extractVerseText(markupByReference.get(reference) ?? "");

  const { book, chapter, firstVerse, lastVerse } = passage;
  const verseTexts = Array.from({ length: lastVerse - firstVerse + 1 }, (_, offset) =>
    readText(`${book} ${chapter}:${firstVerse + offset}`),
  );
  if (verseTexts.includes("")) return null;
  return {
    text: normalizeSpacing(verseTexts.join(" ")),
    precedingText: readText(findPrecedingReference(markupByReference, passage)),
  };
}
