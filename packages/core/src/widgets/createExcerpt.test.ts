import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { library } from "../../test/builders";
import { createExcerpt } from "./createExcerpt";

describe("createExcerpt", () => {
  it.each([
    ["returns a text of exactly maxLength unchanged", "One two three.", 14, "One two three."],
    ["drops a word that maxLength splits", "One two three four", 10, "One two…"],
    ["keeps a word that leaves room for the ellipsis", "One two three four", 14, "One two three…"],
    ["drops a word that leaves no room for the ellipsis", "One two three four", 13, "One two…"],
    ["drops punctuation before the ellipsis", "One two; three four", 12, "One two…"],
    ["ends a word at an em dash", "One two—three four", 11, "One two…"],
    ["does not end a word at an apostrophe", "One walker’s path", 12, "One…"],
    ["does not end a word at a hyphen", "One well-worn path", 11, "One…"],
  ])("%s", (_title, text, maxLength, expectedExcerpt) => {
    expect(createExcerpt(text, maxLength)).toBe(expectedExcerpt);
  });

  const verseText = fc.constantFrom(...library.verses.map((verse) => verse.text));
  const lengthLimit = fc.integer({ min: 30, max: 160 });

  it("never exceeds maxLength", () => {
    fc.assert(
      fc.property(verseText, lengthLimit, (text, maxLength) => {
        expect(createExcerpt(text, maxLength).length).toBeLessThanOrEqual(maxLength);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("never splits a word of a passage", () => {
    fc.assert(
      fc.property(verseText, lengthLimit, (text, maxLength) => {
        const retainedText = createExcerpt(text, maxLength).replace(/…$/, "");

        expect(text.slice(retainedText.length)).not.toMatch(/^[’-]?\p{Letter}/u);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
