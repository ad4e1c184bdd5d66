import {
  formatDateWithWeekday,
  formatMonthAndYear,
  formatRelativeDate,
  formatTimeOfDay,
  formatWeekdayInitial,
  getGreeting,
} from "./dates";

describe("calendar dates", () => {
  it.each([
    ["Friday, January 1", formatDateWithWeekday],
    ["January 2027", formatMonthAndYear],
    ["F", formatWeekdayInitial],
  ])("formats 2027-01-01 as %s", (expectedText, formatDate) => {
    expect(formatDate("2027-01-01")).toBe(expectedText);
  });
});

describe("formatRelativeDate", () => {
  it.each([
    ["2027-01-09", "2027-01-09", "Today"],
    ["2026-12-31", "2027-01-01", "Yesterday"],
    ["2027-01-07", "2027-01-09", "Jan 7"],
    ["2026-12-29", "2027-01-09", "Dec 29, 2026"],
  ])("formats %s on %s as %s", (date, todayDate, expectedText) => {
    expect(formatRelativeDate(date, todayDate)).toBe(expectedText);
  });
});

describe("formatTimeOfDay", () => {
  it.each([
    ["00:05", "12:05 AM"],
    ["07:30", "7:30 AM"],
    ["12:00", "12:00 PM"],
    ["23:59", "11:59 PM"],
  ])("formats %s as %s on a 12-hour clock", (timeOfDay, expectedText) => {
    expect(formatTimeOfDay(timeOfDay, false)).toBe(expectedText);
  });

  it("keeps the leading zero on a 24-hour clock", () => {
    expect(formatTimeOfDay("07:30", true)).toBe("07:30");
  });
});

describe("getGreeting", () => {
  it.each([
    [3, "Good evening"],
    [4, "Good morning"],
    [11, "Good morning"],
    [12, "Good afternoon"],
    [16, "Good afternoon"],
    [17, "Good evening"],
  ])("at hour %i returns %s", (hour, expectedGreeting) => {
    expect(getGreeting(hour)).toBe(expectedGreeting);
  });
});
