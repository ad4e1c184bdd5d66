import type { Verse } from "./verse";

const SINGLE_CHAPTER_BOOKS = new Set(["Obadiah", "Philemon", "2 John", "3 John", "Jude"]);

function formatSpokenReference({ book, chapter, verse }: Verse): string {
  const bookName = book.replace("1", "First").replace("2", "Second").replace("3", "Third");
  const verseRange = verse.includes("-") ? `verses ${verse.replace("-", " to ")}` : `verse ${verse}`;

  if (book === "Psalm") return `Psalm ${chapter}, ${verseRange}`;
  if (SINGLE_CHAPTER_BOOKS.has(book)) return `${bookName}, ${verseRange}`;
  return `${bookName}, chapter ${chapter}, ${verseRange}`;
}

/** A speech engine can spell out capitals, and read "Job" as employment and "shew" as "shoe". */
function respellForSpeech(text: string): string {
  return text
    .replace(/\b[A-Z]{2,}\b/g, (word) => word.charAt(0) + word.slice(1).toLowerCase())
    .replace(/\bJob\b/g, "Jobe")
    .replace(/\b([Ss])hew/g, "$1how");
}

/** Returns the whole utterance: the text, then the reference. */
export function formatSpeech(verse: Verse): string {
  // The King James has ":)", which an engine can read as an emoticon, and passages that end with a colon or semicolon.
  const text = verse.text.replace(/[()]/g, "").replace(/[:;]$/, ".");
  return respellForSpeech(`${text} ${formatSpokenReference(verse)}.`);
}
