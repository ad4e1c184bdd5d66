import { describe, expect, it } from "vitest";

import { parsePassageList } from "./passageList";

describe("parsePassageList", () => {
  it("parses a verse range with its moods", () => {
    expect(parsePassageList("Proverbs 3:5-6    anxious hopeful")).toEqual([
      {
        id: "proverbs-3-5-6",
        reference: "Proverbs 3:5-6",
        book: "Proverbs",
        chapter: 3,
        firstVerse: 5,
        lastVerse: 6,
        moods: ["anxious", "hopeful"],
      },
    ]);
  });

  it.each([
    ["1 John 4:18 anxious", "1-john-4-18"],
    ["Song of Solomon 2:11-12 joyful", "song-of-solomon-2-11-12"],
  ])("derives the id of %s", (line, expectedId) => {
    expect(parsePassageList(line)[0].id).toBe(expectedId);
  });

  it("parses a reference with no moods as a retired passage", () => {
    expect(parsePassageList("Psalm 23:1")[0].moods).toEqual([]);
  });

  it.each(["# Psalm 23:1 weary", "  \r\n"])("ignores the line %j", (line) => {
    expect(parsePassageList(line)).toEqual([]);
  });

  it.each([
    ["Psalm 23 weary", 'Expected "Book C:V[-V] [mood ...]", received "Psalm 23 weary"'],
    ["Psalm 23:3-2 weary", "Psalm 23:3-2: the last verse must be greater than the first"],
    ["Psalm 23:1 sleepy", 'Psalm 23:1: unknown mood "sleepy"'],
    ["Psalm 23:1 weary weary", 'Psalm 23:1: expected at most 3 distinct moods, received "weary weary"'],
    ["Psalm 23:1 weary lonely hopeful joyful", "Psalm 23:1: expected at most 3 distinct moods"],
  ])("rejects %s", (line, expectedMessage) => {
    expect(() => parsePassageList(line)).toThrow(expectedMessage);
  });
});
