import { getFittingFontSize, wrapScripture } from "./scriptureLayout";

const TEXT = "One two three four five six seven eight nine ten";
const FONT_RANGE = { minFontSize: 16, maxFontSize: 30, lineHeightRatio: 1.25 };

describe("wrapScripture", () => {
  it("breaks lines between words", () => {
    expect(wrapScripture(TEXT, 200, 20)).toEqual(["One two three four", "five six seven eight", "nine ten"]);
  });

  it("gives a word that exceeds the width its own line", () => {
    expect(wrapScripture("An extraordinarily long word", 100, 20)).toEqual(["An", "extraordinarily", "long word"]);
  });
});

describe("getFittingFontSize", () => {
  it.each([
    [400, 30],
    [75, 20],
    [10, 16],
  ])("for a height of %i returns %i", (height, expectedFontSize) => {
    expect(getFittingFontSize(TEXT, { width: 200, height }, FONT_RANGE)).toBe(expectedFontSize);
  });
});
