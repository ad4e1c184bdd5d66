import { describe, expect, it } from "vitest";

import type { Verse } from "../verses/verse";
import { matchesSearch } from "./searchVerse";

function createVerse(overrides: Partial<Verse> = {}): Verse {
  return {
    id: "sample",
    book: "Proverbs",
    chapter: 3,
    verse: "5-6",
    text: "Don’t skip this sample.",
    moods: [],
    ...overrides,
  };
}

describe("matchesSearch", () => {
  it.each(["", "  ", "SAMPLE", "don't", "don’t", "dont", "sample skip", "“skip this”", "proverbs"])(
    "matches the words %j",
    (query) => {
      expect(matchesSearch(createVerse(), query)).toBe(true);
    },
  );

  it.each(["Proverbs 3:5-6", "proverbs 3:5–6", "prov 3", "Prov. 3:6", "3:5", "proverbs 3:"])(
    "matches the reference %j",
    (query) => {
      expect(matchesSearch(createVerse(), query)).toBe(true);
    },
  );

  it.each(["skip that", "Proverbs 5", "Proverbs 3:7", "John 3:5", "(.*)", "ж"])("does not match %j", (query) => {
    expect(matchesSearch(createVerse(), query)).toBe(false);
  });

  it("matches a single psalm by the plural book name", () => {
    expect(matchesSearch(createVerse({ book: "Psalm" }), "Psalms 3")).toBe(true);
  });

  it("matches a numbered book typed without a space", () => {
    expect(matchesSearch(createVerse({ book: "1 John" }), "1john 3:5")).toBe(true);
  });

  it("matches a chapter number that is partly typed", () => {
    expect(matchesSearch(createVerse({ book: "Psalm", chapter: 119 }), "psalm 11")).toBe(true);
  });
});
