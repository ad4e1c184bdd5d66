const ELLIPSIS = "…";
const TRAILING_PARTIAL_WORD = /[^\s—]*$/;
const TRAILING_PUNCTUATION = /[\s—,;:.!?]+$/;

/** Returns `text` if it fits in `maxLength` characters, otherwise its leading whole words and an ellipsis. */
export function createExcerpt(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The last character of the slice is always dropped, which leaves room for the ellipsis.
  const wholeWords = text.slice(0, maxLength).replace(TRAILING_PARTIAL_WORD, "");
  return wholeWords.replace(TRAILING_PUNCTUATION, "") + ELLIPSIS;
}
