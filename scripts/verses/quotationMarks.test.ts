import { describe, expect, it } from "vitest";

import { removeExcessQuotationMarks } from "./quotationMarks";

describe("removeExcessQuotationMarks", () => {
  it.each([
    ["an unmatched opening mark", "Ann said, “Turn left.", "Ann said, Turn left."],
    ["an unmatched closing mark", "Turn left,” said Ann.", "Turn left, said Ann."],
    ["an unmatched single mark", "Turn left.’", "Turn left."],
    ["a closing mark before an opening mark", "Turn,” said Ann, “left.", "Turn, said Ann, left."],
    ["marks that enclose the excerpt", "“Turn left.”", "Turn left."],
    ["nested marks that enclose the excerpt", "“‘Turn left.’”", "Turn left."],
    ["only the unmatched outer mark", "“It says, ‘Turn left.’", "It says, ‘Turn left.’"],
    ["a mark repeated at a new paragraph", "Ann said, “Stop. “Turn left.”", "Ann said, “Stop. Turn left.”"],
  ])("removes %s", (_, excerpt, expectedText) => {
    expect(removeExcessQuotationMarks(excerpt)).toBe(expectedText);
  });

  it.each([
    ["a matched quotation", "Ann said, “Turn left.”"],
    ["separate quotations at both ends", "“Turn,” said Ann, “left.”"],
    ["apostrophes", "Don’t take Ann’s or the walkers’ path."],
    ["an apostrophe inside single marks", "It says, ‘Don’t take the walkers’ path.’"],
  ])("keeps %s", (_, excerpt) => {
    expect(removeExcessQuotationMarks(excerpt)).toBe(excerpt);
  });
});
