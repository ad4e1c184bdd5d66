import { describe, expect, it } from "vitest";

import { formatSpeech } from "./formatSpeech";

const SAMPLE_VERSE = { id: "sample", book: "Psalm", chapter: 1, verse: "1", text: "Turn left.", moods: [] };

describe("formatSpeech", () => {
  it.each([
    ["1 John", 4, "18", "Turn left. First John, chapter 4, verse 18."],
    ["2 Corinthians", 12, "9", "Turn left. Second Corinthians, chapter 12, verse 9."],
    ["Proverbs", 3, "5-6", "Turn left. Proverbs, chapter 3, verses 5 to 6."],
    ["Psalm", 23, "1", "Turn left. Psalm 23, verse 1."],
    ["Job", 19, "25", "Turn left. Jobe, chapter 19, verse 25."],
    ["3 John", 1, "4", "Turn left. Third John, verse 4."],
    ["Jude", 1, "24-25", "Turn left. Jude, verses 24 to 25."],
  ])("speaks the reference %s %i:%s after the text", (book, chapter, verse, expectedSpeech) => {
    expect(formatSpeech({ ...SAMPLE_VERSE, book, chapter, verse })).toBe(expectedSpeech);
  });

  it.each([
    ["Spell LORD's.", "Spell Lord's. Psalm 1, verse 1."],
    ["Spell LORD’s.", "Spell Lord’s. Psalm 1, verse 1."],
    ["O, I spell GOD or JEHOVAH.", "O, I spell God or Jehovah. Psalm 1, verse 1."],
    ["Ask Job about the job.", "Ask Jobe about the job. Psalm 1, verse 1."],
    ["Shew what Ann shewed.", "Show what Ann showed. Psalm 1, verse 1."],
  ])("respells %s", (text, expectedSpeech) => {
    expect(formatSpeech({ ...SAMPLE_VERSE, text })).toBe(expectedSpeech);
  });

  it("removes parentheses, which form an emoticon after a colon", () => {
    expect(formatSpeech({ ...SAMPLE_VERSE, text: "(Turn left:)" })).toBe("Turn left. Psalm 1, verse 1.");
  });

  it.each(["Turn left:", "Turn left;"])("ends %s as a sentence before the reference", (text) => {
    expect(formatSpeech({ ...SAMPLE_VERSE, text })).toBe("Turn left. Psalm 1, verse 1.");
  });
});
