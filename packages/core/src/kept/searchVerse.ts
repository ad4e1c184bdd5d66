import { formatReference } from "../verses/formatReference";
import type { Verse } from "../verses/verse";

/** A book's first letters, a chapter and a verse, such as "1 john 4:18", "ps 23" or "3:5-6". */
const REFERENCE_PATTERN = /^((?:[1-3] ?)?[a-z][a-z ]*)?\.? ?(\d+)(?: ?[:. ] ?(\d+)?(?:-\d*)?)?$/;

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[‘’']/g, "").replace(/[–—]/g, "-").replace(/\s+/g, " ").trim();
}

function matchesReference(verse: Verse, [, bookPrefix = "", chapter, verseNumber]: RegExpExecArray): boolean {
  const bookName = verse.book.toLowerCase().replaceAll(" ", "");
  const prefix = bookPrefix.replaceAll(" ", "");
  // A reference says "Psalm 23", but the book is "Psalms".
  if (!`${bookName}s`.startsWith(prefix) || verse.chapter !== Number(chapter)) return false;
  if (verseNumber === undefined || verse.verse.startsWith(verseNumber)) return true;

  const verseNumbers = verse.verse.split("-").map(Number);
  return Number(verseNumber) >= Math.min(...verseNumbers) && Number(verseNumber) <= Math.max(...verseNumbers);
}

/** Matches a reference, or else every word of `query` in any order. Case and punctuation are ignored. */
export function matchesSearch(verse: Verse, query: string): boolean {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === "") return true;
  const referenceMatch = REFERENCE_PATTERN.exec(normalizedQuery);
  const reference = formatReference(verse);
  if (referenceMatch !== null) {
    return matchesReference(verse, referenceMatch) || normalizeText(reference).startsWith(normalizedQuery);
  }

  const searchedText = normalizeText(`${verse.text} ${reference} ${verse.book}s`);
  return normalizedQuery.split(/[\s,.;:!?"“”-]+/).every((word) => searchedText.includes(word));
}
