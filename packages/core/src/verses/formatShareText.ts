import { formatReference } from "./formatReference";
import type { Verse } from "./verse";

// After a letter, ’ is an apostrophe.
const QUOTATION_MARK = /[“”‘]|\B’/g;
const NESTED_MARKS: Record<string, string> = { "“": "‘", "”": "’", "‘": "“", "’": "”" };

/** Nests the text's own quotations one level deeper where one would touch an outer mark. */
function quoteText(text: string): string {
  if (!text.startsWith("“") && !text.endsWith("”")) return `“${text}”`;
  return `“${text.replace(QUOTATION_MARK, (mark) => NESTED_MARKS[mark] ?? mark)}”`;
}

export function formatShareText(verse: Verse): string {
  return `${quoteText(verse.text)} — ${formatReference(verse)}`;
}
