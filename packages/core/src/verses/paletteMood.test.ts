import { describe, expect, it } from "vitest";

import { createVerses } from "../../test/builders";
import { getPaletteMood } from "./paletteMood";

describe("getPaletteMood", () => {
  it.each([
    ["the day's mood when the verse has that tag", ["weary", "lonely"], "lonely", "lonely"],
    ["the first tag when the verse lacks the day's mood", ["weary", "lonely"], "joyful", "weary"],
    ["a default for a retired verse", [], null, "hopeful"],
  ])("returns %s", (_case, moods, dayMood, expectedMood) => {
    const [verse] = createVerses(["a"], moods);

    expect(getPaletteMood(verse, dayMood)).toBe(expectedMood);
  });
});
