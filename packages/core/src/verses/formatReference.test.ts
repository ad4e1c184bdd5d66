import { describe, expect, it } from "vitest";

import { library } from "../../test/builders";
import { formatReference } from "./formatReference";

describe("formatReference", () => {
  it.each([
    ["psalm-23-1", "Psalm 23:1"],
    ["1-john-4-18", "1 John 4:18"],
    ["proverbs-3-5-6", "Proverbs 3:5-6"],
  ])("formats %s as %s", (verseId, expectedReference) => {
    expect(formatReference(library.getVerse(verseId))).toBe(expectedReference);
  });
});
