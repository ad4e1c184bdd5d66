import { describe, expect, it } from "vitest";

import { createVerses } from "../../test/builders";
import { selectVerseId } from "./selectVerse";

const VERSES = [
  ...createVerses(["retired"], []),
  ...createVerses(["joyful"], ["joyful"]),
  ...createVerses(["a", "b", "c"], ["weary"]),
];

function selectOnMarch2({ mood = "weary", excludedIds = [], shownDates = {}, randomFraction = 0 } = {}) {
  const shownVerses = Object.entries(shownDates).map(([verseId, date]) => ({ verseId, date }));
  const context = { verses: VERSES, shownVerses, getRandomFraction: () => randomFraction };
  return selectVerseId({ date: "2027-03-02", mood, excludedIds }, context);
}

describe("selectVerseId", () => {
  it.each([
    [0, "a"],
    [0.999, "c"],
  ])("maps the random fraction %d into the mood's pool", (randomFraction, expectedId) => {
    expect(selectOnMarch2({ randomFraction })).toBe(expectedId);
  });

  it("selects any verse but a retired one when there is no mood", () => {
    expect(selectOnMarch2({ mood: null })).toBe("joyful");
  });

  it("skips an excluded verse", () => {
    expect(selectOnMarch2({ excludedIds: ["a"] })).toBe("b");
  });

  it("skips a verse shown 60 days ago", () => {
    expect(selectOnMarch2({ shownDates: { a: "2027-01-01" } })).toBe("b");
  });

  it("allows a verse shown 61 days ago", () => {
    expect(selectOnMarch2({ shownDates: { a: "2026-12-31" } })).toBe("a");
  });

  it("selects the mood's least recently shown verse from an exhausted pool", () => {
    expect(selectOnMarch2({ shownDates: { a: "2027-03-01", c: "2027-02-20", b: "2027-02-10" } })).toBe("b");
  });

  it("skips an excluded verse in an exhausted pool", () => {
    const shownDates = { a: "2027-03-01", c: "2027-02-20", b: "2027-02-10" };

    expect(selectOnMarch2({ shownDates, excludedIds: ["b"] })).toBe("c");
  });

  it("throws when the whole pool is excluded", () => {
    expect(() => selectOnMarch2({ excludedIds: ["a", "b", "c"] })).toThrow('mood "weary"');
  });
});
