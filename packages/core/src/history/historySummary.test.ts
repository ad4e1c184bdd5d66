import { describe, expect, it } from "vitest";

import { createDayRecord } from "../../test/builders";
import { EMPTY_HISTORY_SUMMARY, extendSummary } from "./historySummary";

const DAYS = [
  createDayRecord({ date: "2026-12-31", steps: 8000, unsealedCount: 2, verseIds: ["a", "b", "c", "d"] }),
  createDayRecord({ date: "2027-01-01", steps: 8000, unsealedCount: 2, verseIds: ["e", "a", "f", "g"] }),
  createDayRecord({ date: "2027-01-02", steps: 8000, unsealedCount: 1, verseIds: ["h", "i", "j", "k"] }),
];

describe("extendSummary", () => {
  const summary = extendSummary(EMPTY_HISTORY_SUMMARY, DAYS, "2027-01-02");

  it("lists the latest unsealing of each verse, newest first", () => {
    expect(summary.unsealedVerses.map(({ verseId, date }) => [verseId, date])).toEqual([
      ["a", "2027-01-01"],
      ["e", "2027-01-01"],
      ["b", "2026-12-31"],
    ]);
  });

  it("counts a repeated verse each time that it unsealed", () => {
    expect(summary.unsealedCount).toBe(4);
  });

  it("continues from an earlier summary without counting its days again", () => {
    expect(extendSummary(summary, DAYS, "2027-01-03")).toMatchObject({
      unsealedCount: 5,
      streakTally: { lastGoalMetDate: "2027-01-02", latestLength: 3, bestLength: 3 },
    });
  });

  it("throws on an endDate before the summary's", () => {
    expect(() => extendSummary(summary, DAYS, "2027-01-01")).toThrow("received 2027-01-01");
  });
});
