import { describe, expect, it } from "vitest";

import { getMonthWeeks, getWeekDates, shiftMonth } from "./calendarWeeks";

describe("shiftMonth", () => {
  it("crosses a year boundary", () => {
    expect(shiftMonth("2027-01", -1)).toBe("2026-12");
  });
});

describe("getWeekDates", () => {
  it.each([
    [0, "2027-01-03"],
    [1, "2027-01-04"],
    [6, "2027-01-09"],
  ] as const)("starts on weekday %i", (weekStartsOn, expectedDate) => {
    expect(getWeekDates("2027-01-09", weekStartsOn)[0]).toBe(expectedDate);
  });
});

describe("getMonthWeeks", () => {
  it("covers a month that touches six weeks", () => {
    const firstDates = getMonthWeeks("2027-01", 0).map((week) => week[0]);

    expect(firstDates).toEqual(["2026-12-27", "2027-01-03", "2027-01-10", "2027-01-17", "2027-01-24", "2027-01-31"]);
  });
});
