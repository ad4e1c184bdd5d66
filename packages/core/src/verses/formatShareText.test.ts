import { describe, expect, it } from "vitest";

import { library } from "../../test/builders";
import { formatShareText } from "./formatShareText";

describe("formatShareText", () => {
  it.each([
    ["quotes the text before its reference", "Turn left.", "“Turn left.” — Proverbs 3:5-6"],
    ["keeps a quotation in the middle", "Say “left” twice.", "“Say “left” twice.” — Proverbs 3:5-6"],
    ["nests a quotation at the start", "“Left,” said Ann.", "“‘Left,’ said Ann.” — Proverbs 3:5-6"],
    ["nests a quotation at the end", "Ann said, “Left.”", "“Ann said, ‘Left.’” — Proverbs 3:5-6"],
    ["nests a quotation at each end", "“Go,” I say, “left.”", "“‘Go,’ I say, ‘left.’” — Proverbs 3:5-6"],
    ["alternates deeper marks", "I said, “Say, ‘Left,’ Ann.”", "“I said, ‘Say, “Left,” Ann.’” — Proverbs 3:5-6"],
    ["keeps apostrophes", "I said, “It’s the walkers’ path.”", "“I said, ‘It’s the walkers’ path.’” — Proverbs 3:5-6"],
  ])("%s", (_, text, expectedShareText) => {
    expect(formatShareText({ ...library.getVerse("proverbs-3-5-6"), text })).toBe(expectedShareText);
  });
});
