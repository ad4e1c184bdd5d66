import { describe, expect, it } from "vitest";

import { findOverlapErrors, findRemovedIdErrors } from "./listValidation";
import { parsePassageList } from "./passageList";

describe("findOverlapErrors", () => {
  it("names both passages that share a verse", () => {
    const passages = parsePassageList("Psalm 23:1-3 weary\nJohn 1:1 joyful\nPsalm 23:3-4 lonely");

    expect(findOverlapErrors(passages)).toEqual(["Psalm 23:3-4: overlaps Psalm 23:1-3"]);
  });

  it("rejects a passage that is listed as both retired and active", () => {
    const passages = parsePassageList("Psalm 23:1\nPsalm 23:1 weary");

    expect(findOverlapErrors(passages)).toEqual(["Psalm 23:1: overlaps Psalm 23:1"]);
  });

  it.each([
    ["adjacent ranges", "Psalm 23:1-2 weary\nPsalm 23:3 weary"],
    ["the same verse of another chapter", "Psalm 23:1 weary\nPsalm 24:1 weary"],
    ["the same verse of another book", "John 4:18 weary\n1 John 4:18 weary"],
    ["a range that replaces a retired passage", "Psalm 23:1\nPsalm 23:1-2 weary"],
  ])("accepts %s", (_, passageList) => {
    expect(findOverlapErrors(parsePassageList(passageList))).toEqual([]);
  });
});

describe("findRemovedIdErrors", () => {
  it("names a released id that is no longer listed", () => {
    expect(findRemovedIdErrors(parsePassageList("Psalm 23:1-2 weary"), ["psalm-23-1"])).toEqual([
      "psalm-23-1: released id is missing; to retire it, list its reference with no moods",
    ]);
  });

  it("accepts a released id that is retired", () => {
    expect(findRemovedIdErrors(parsePassageList("Psalm 23:1"), ["psalm-23-1"])).toEqual([]);
  });
});
