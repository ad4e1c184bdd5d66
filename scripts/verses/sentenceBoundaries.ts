import type { Excerpt } from "./excerpt";
import type { TranslationSource } from "./translationSources";

function getFinalPunctuation(text: string): string {
  return text.replace(/[”’)]+$/, "").slice(-1);
}

export function startsAtSentenceBoundary(excerpt: Excerpt, source: TranslationSource): boolean {
  const { text, precedingText } = excerpt;
  if (!/^[“‘(]*\p{Lu}/u.test(text)) return false;
  return (
    precedingText === "" ||
    /^[“‘]/.test(text) ||
    source.precedingPunctuation.includes(getFinalPunctuation(precedingText))
  );
}

export function endsAtSentenceBoundary(excerpt: Excerpt, source: TranslationSource): boolean {
  return source.endPunctuation.includes(getFinalPunctuation(excerpt.text));
}
