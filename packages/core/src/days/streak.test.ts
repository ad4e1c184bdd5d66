import { describe, expect, it } from "vitest";

import { shiftDate } from "../dates/localDate";
import { addDayToTally, EMPTY_STREAK_TALLY, getStreak } from "./streak";

/** `pattern` has one character for each day up to `todayDate`: "x" for a met goal, "-" for any other day. */
function computeStreak(pattern, todayDate = "2027-01-09") {
  const days = [...pattern].map((character, index) => ({
    date: shiftDate(todayDate, index + 1 - pattern.length),
    goalMet: character === "x",
  }));
  return getStreak(days.reduce(addDayToTally, EMPTY_STREAK_TALLY), todayDate);
}

describe("getStreak", () => {
  it.each([
    ["is 0 before any goal is met", "-", 0],
    ["includes today once it is met", "xxx", 3],
    ["ends yesterday while today is not met", "xxxx-", 4],
    ["is 0 after a missed day has ended", "xxx--", 0],
    ["restarts after a missed day", "xxx-x", 1],
  ])("%s", (_case, pattern, expectedLength) => {
    expect(computeStreak(pattern).current).toBe(expectedLength);
  });

  it("keeps the best streak after a missed week", () => {
    expect(computeStreak(`${"x".repeat(21)}--------`)).toEqual({ current: 0, best: 21 });
  });

  it("keeps the best streak during a shorter one", () => {
    expect(computeStreak("xxx-xx")).toEqual({ current: 2, best: 3 });
  });

  it.each(["2027-03-16", "2027-11-09"])("continues across the daylight saving change before %s", (todayDate) => {
    expect(computeStreak("xxxxx", todayDate).current).toBe(5);
  });
});
