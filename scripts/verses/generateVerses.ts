import type { Verse } from "../../packages/core/src/verses/verse";
import { readExcerpt } from "./excerpt";
import type { Passage } from "./passageList";
import { removeExcessQuotationMarks } from "./quotationMarks";
import { endsAtSentenceBoundary, startsAtSentenceBoundary } from "./sentenceBoundaries";
import type { MarkupByReference } from "./swordModule";
import type { TranslationSource } from "./translationSources";

const MAX_TEXT_LENGTH = 320;

function repairSpacing(text: string, source: TranslationSource): string {
  return source.spacingRepairs.reduce(
    (repairedText, [splitPhrase, repairedPhrase]) => repairedText.replaceAll(splitPhrase, repairedPhrase),
    text,
  );
}

function createVerse(passage: Passage, text: string): Verse {
  const { id, book, chapter, firstVerse, lastVerse, moods } = passage;
  const verse = firstVerse === lastVerse ? `${firstVerse}` : `${firstVerse}-${lastVerse}`;
  return { id, book, chapter, verse, text, moods };
}

/** Collects every error, so that one run names all the passages to correct. */
export function generateVerses(
  passages: Passage[],
  markupByReference: MarkupByReference,
  source: TranslationSource,
): { verses: Verse[]; errors: string[] } {
  const verses: Verse[] = [];
  const errors: string[] = [];
  for (const passage of passages) {
    const label = `${passage.reference} (${source.name})`;
    const excerpt = readExcerpt(markupByReference, passage);
    if (excerpt === null) {
      errors.push(`${label}: unknown reference`);
      continue;
    }

    const text = repairSpacing(removeExcessQuotationMarks(excerpt.text), source);
    if (text.length > MAX_TEXT_LENGTH) {
      errors.push(`${label}: ${text.length} characters, maximum ${MAX_TEXT_LENGTH}`);
    }
    // A stray USFM marker in the King James module shows that the words after it are lost.
    if (text.includes("\\")) {
      errors.push(`${label}: the module's text is corrupt`);
    }
    if (!startsAtSentenceBoundary(excerpt, source)) {
      errors.push(`${label}: starts inside a sentence`);
    }
    if (!endsAtSentenceBoundary(excerpt, source)) {
      errors.push(`${label}: ends inside a sentence`);
    }
    verses.push(createVerse(passage, text));
  }
  return { verses, errors };
}

/** Writes one passage a line, so that a diff shows exactly the passages that changed. */
export function serializeVerses(verses: Verse[]): string {
  return `[\n${verses.map((verse) => JSON.stringify(verse)).join(",\n")}\n]\n`;
}
