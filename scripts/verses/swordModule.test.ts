import { describe, expect, it } from "vitest";

import { parseModuleExport, readSwordModule } from "./swordModule";

describe("parseModuleExport", () => {
  it("maps each reference to the markup on the next line", () => {
    const markupByReference = parseModuleExport("$$$John 1:1\n<w>First.</w>\n$$$John 1:2\nSecond.\n");

    expect([...markupByReference]).toEqual([
      ["John 1:1", "<w>First.</w>"],
      ["John 1:2", "Second."],
    ]);
  });

  it.each([
    ["I Samuel 1:1", "1 Samuel 1:1"],
    ["III John 1:4", "3 John 1:4"],
    ["Isaiah 40:1", "Isaiah 40:1"],
    ["Psalms 23:1", "Psalm 23:1"],
    ["Revelation of John 21:4", "Revelation 21:4"],
  ])("renames %s to %s", (swordReference, expectedReference) => {
    expect([...parseModuleExport(`$$$${swordReference}\nText.\n`).keys()]).toEqual([expectedReference]);
  });

  it("skips a chapter introduction", () => {
    expect(parseModuleExport("$$$John 1:0\n<chapter/>\n").size).toBe(0);
  });

  it("skips an entry with no markup", () => {
    expect([...parseModuleExport("$$$John 1:1\n\n$$$John 1:2\nText.\n").keys()]).toEqual(["John 1:2"]);
  });
});

describe("readSwordModule", () => {
  it("names the packages to install when the module is missing", () => {
    expect(() => readSwordModule("missingModule", "sword-text-web")).toThrow(
      "mod2imp missingModule failed: it needs the Debian packages libsword-utils and sword-text-web",
    );
  });
});
