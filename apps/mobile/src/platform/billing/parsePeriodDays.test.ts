import { parsePeriodDays } from "./parsePeriodDays";

it.each([
  ["P14D", 14],
  ["P2W", 14],
  ["P4W2D", 30],
  ["P1M", 30],
  ["P1Y", 365],
])("converts %s to %i days", (period, expectedDayCount) => {
  expect(parsePeriodDays(period)).toBe(expectedDayCount);
});

it.each(["", "P", "14D", "PT5M"])("returns null for %j", (period) => {
  expect(parsePeriodDays(period)).toBeNull();
});
