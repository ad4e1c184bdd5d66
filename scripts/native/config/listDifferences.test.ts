import { describe, expect, it } from "vitest";

import { listDifferences } from "./listDifferences";

describe("listDifferences", () => {
  it.each([
    ["ignores the order of an array", [{ id: 1 }, "audio"], ["audio", { id: 1 }], []],
    ["names an unexpected item", ["audio", "fetch"], ["audio"], ['ios: unexpected "fetch"']],
    ["names a missing item", [], ["audio"], ['ios: missing "audio"']],
    [
      "names the path of a nested value",
      { app: { size: 6 } },
      { app: { size: 64 } },
      ["ios.app.size: expected 64, received 6"],
    ],
    ["reports an unexpected key", { push: null }, {}, ["ios.push: expected undefined, received null"]],
    ["reports a missing key", {}, { modes: [] }, ["ios.modes: expected [], received undefined"]],
  ])("%s", (_title, actual, expected, expectedMessages) => {
    expect(listDifferences("ios", actual, expected)).toEqual(expectedMessages);
  });
});
