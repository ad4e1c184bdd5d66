import { formatCount, formatWalkDuration, formatTimer } from "./numbers";

describe("formatCount", () => {
  it.each([
    [0, "0 days"],
    [1, "1 day"],
    [1200, "1,200 days"],
  ])("formats %i as %s", (count, expectedText) => {
    expect(formatCount(count, "day")).toBe(expectedText);
  });
});

describe("formatTimer", () => {
  it.each([
    [0, "0:00"],
    [245, "4:05"],
    [3599, "59:59"],
    [3845, "1:04:05"],
  ])("formats %i seconds as %s", (totalSeconds, expectedText) => {
    expect(formatTimer(totalSeconds)).toBe(expectedText);
  });
});

describe("formatWalkDuration", () => {
  it.each([
    [59_999, "59 sec"],
    [60_000, "1 min"],
    [3_599_999, "59 min"],
    [3_900_000, "1h 5m"],
  ])("formats %i ms as %s", (durationMs, expectedText) => {
    expect(formatWalkDuration(durationMs)).toBe(expectedText);
  });
});
