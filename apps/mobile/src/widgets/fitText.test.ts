import { fitText } from "./fitText";

const TEXT = "One two three four five six seven eight nine ten";

describe("fitText", () => {
  it("sets a short text at the largest size", () => {
    expect(fitText("One two", { width: 200, height: 60 })).toEqual({
      lines: ["One two"],
      fontSize: 22,
      lineHeight: 27.5,
    });
  });

  it("reduces the font size until the whole text fits", () => {
    expect(fitText(TEXT, { width: 200, height: 60 })).toMatchObject({
      lines: ["One two three four five", "six seven eight nine ten"],
      fontSize: 18,
    });
  });

  it("shortens the text rather than go below the smallest size", () => {
    expect(fitText(TEXT, { width: 200, height: 20 })).toMatchObject({
      lines: ["One two three four five…"],
      fontSize: 14,
    });
  });

  it("keeps one line when the height allows none", () => {
    expect(fitText(TEXT, { width: 200, height: 5 }).lines).toEqual(["One two three four five…"]);
  });
});
