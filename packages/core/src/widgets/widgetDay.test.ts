import { describe, expect, it } from "vitest";

import { formatLocalDate } from "../dates/localDate";
import { getWidgetDay } from "./widgetDay";

const SUNDAY = "2027-01-03";
const MONDAY = "2027-01-04";
const TUESDAY = "2027-01-05";
const WEDNESDAY = "2027-01-06";

const unmetSnapshot = {
  date: MONDAY,
  steps: 5280,
  goalSteps: 8000,
  nextGoalSteps: 8000,
  streak: 4,
  lastGoalMetDate: SUNDAY,
  verse: null,
};
const metSnapshot = { ...unmetSnapshot, steps: 8380, streak: 5, lastGoalMetDate: MONDAY };

describe("getWidgetDay", () => {
  it("returns the snapshot's values on its own date", () => {
    expect(getWidgetDay(unmetSnapshot, MONDAY)).toEqual({ steps: 5280, goalSteps: 8000, goalMet: false, streak: 4 });
  });

  it("reports a goal met on the snapshot's date", () => {
    expect(getWidgetDay(metSnapshot, MONDAY).goalMet).toBe(true);
  });

  it("returns a streak of 0 on the snapshot's date", () => {
    expect(getWidgetDay({ ...unmetSnapshot, streak: 0, lastGoalMetDate: null }, MONDAY).streak).toBe(0);
  });

  it("starts an empty day with the streak kept at 00:01 after a met day", () => {
    const date = formatLocalDate(new Date(2027, 0, 5, 0, 1));

    expect(getWidgetDay(metSnapshot, date)).toEqual({ steps: 0, goalSteps: 8000, goalMet: false, streak: 5 });
  });

  it("uses the next goal after midnight", () => {
    expect(getWidgetDay({ ...metSnapshot, nextGoalSteps: 10_000 }, TUESDAY).goalSteps).toBe(10_000);
  });

  it("hides the streak when the rest of the snapshot's day could have met the goal", () => {
    expect(getWidgetDay(unmetSnapshot, TUESDAY).streak).toBeNull();
  });

  it("hides the streak once a whole day has passed without a snapshot", () => {
    expect(getWidgetDay(metSnapshot, WEDNESDAY).streak).toBeNull();
  });

  it("returns an empty day for a date before the snapshot", () => {
    expect(getWidgetDay(metSnapshot, SUNDAY)).toEqual({ steps: 0, goalSteps: 8000, goalMet: false, streak: null });
  });
});
