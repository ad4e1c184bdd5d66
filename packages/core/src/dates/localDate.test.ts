import { afterEach, describe, expect, it, vi } from "vitest";

import { formatLocalDate, parseLocalDate, shiftDate } from "./localDate";

afterEach(() => vi.unstubAllEnvs());

describe("formatLocalDate", () => {
  it.each([
    ["America/New_York", "2027-01-09"],
    ["Asia/Tokyo", "2027-01-10"],
  ])("uses the local date in %s", (timeZone, expectedDate) => {
    vi.stubEnv("TZ", timeZone);

    expect(formatLocalDate(Date.parse("2027-01-10T03:00:00Z"))).toBe(expectedDate);
  });
});

describe("parseLocalDate", () => {
  it("returns local midnight", () => {
    expect(parseLocalDate("2027-01-09").toISOString()).toBe("2027-01-09T05:00:00.000Z");
  });

  it("returns 01:00 where daylight saving time skips midnight", () => {
    vi.stubEnv("TZ", "America/Santiago");

    expect(parseLocalDate("2026-09-06").toISOString()).toBe("2026-09-06T04:00:00.000Z");
  });
});

describe("shiftDate", () => {
  it.each([
    ["a 23-hour day", "2027-03-15", -1, "2027-03-14"],
    ["a 25-hour day", "2027-11-07", 1, "2027-11-08"],
    ["a year boundary", "2027-01-01", -1, "2026-12-31"],
    ["a leap day", "2028-02-28", 2, "2028-03-01"],
  ])("crosses %s", (_case, date, dayCount, expectedDate) => {
    expect(shiftDate(date, dayCount)).toBe(expectedDate);
  });

  it("reaches a date that has no midnight", () => {
    vi.stubEnv("TZ", "America/Santiago");

    expect(shiftDate("2026-09-05", 1)).toBe("2026-09-06");
  });
});
