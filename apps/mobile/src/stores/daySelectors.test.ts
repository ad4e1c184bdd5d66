import { groupByMonth } from "@lampway/core";
import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it } from "vitest";

import { selectFirstMonth, selectUnsealedVerse } from "./daySelectors";
import { createDayStore, updateHistory } from "./dayStore";

function createState(days, unloadedMonths = []) {
  const store = createDayStore();
  updateHistory(store, { todayDate: "2027-01-09", daysByMonth: groupByMonth(days), unloadedMonths });
  return store.getState();
}

describe("selectUnsealedVerse", () => {
  const state = createState([
    createDayRecord({ steps: 8000, unsealedCount: 2 }),
    createDayRecord({ date: "2027-01-10", steps: 8000, unsealedCount: 2 }),
  ]);

  it("returns an unsealed verse", () => {
    expect(selectUnsealedVerse(state, { date: "2027-01-09", index: 2 }).verseId).toBe("matthew-11-28");
  });

  it.each([
    ["a milestone that is passed but locked", "2027-01-09", 3],
    ["a date without a record", "2027-01-08", 1],
    ["a future record", "2027-01-10", 1],
  ])("returns null for %s", (_case, date, index) => {
    expect(selectUnsealedVerse(state, { date, index })).toBeNull();
  });
});

describe("selectFirstMonth", () => {
  it.each([
    ["the earliest loaded month", "2026-12-31", [], "2026-12"],
    ["a month that is not loaded", "2026-12-31", ["2026-03", "2026-04"], "2026-03"],
    ["the current month when every record is in the future", "2027-05-01", [], "2027-01"],
  ])("returns %s", (_case, date, unloadedMonths, expectedMonth) => {
    expect(selectFirstMonth(createState([createDayRecord({ date })], unloadedMonths))).toBe(expectedMonth);
  });
});
