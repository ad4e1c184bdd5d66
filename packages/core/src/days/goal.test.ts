import { describe, expect, it } from "vitest";

import { createDayRecord } from "../../test/builders";
import { getGoalEffectiveDate, getGoalOnDate, isValidGoal, scheduleGoal } from "./goal";

const INITIAL_SCHEDULE = { goalSteps: 8000, previousGoals: [] };

function listGoals(schedule) {
  return ["2027-01-08", "2027-01-09", "2027-01-10"].map((date) => getGoalOnDate(schedule, date));
}

describe("isValidGoal", () => {
  it.each([1000, 8500, 50_000])("accepts %d", (goalSteps) => {
    expect(isValidGoal(goalSteps)).toBe(true);
  });

  it.each([500, 8250, 50_500, -1000, NaN])("rejects %d", (goalSteps) => {
    expect(isValidGoal(goalSteps)).toBe(false);
  });
});

describe("getGoalEffectiveDate", () => {
  it("is today while every milestone is sealed", () => {
    expect(getGoalEffectiveDate(createDayRecord())).toBe("2027-01-09");
  });

  it("is tomorrow once a milestone has unsealed", () => {
    expect(getGoalEffectiveDate(createDayRecord({ unsealedCount: 1 }))).toBe("2027-01-10");
  });
});

describe("scheduleGoal", () => {
  it("keeps the goal of each earlier date", () => {
    const schedule = scheduleGoal(INITIAL_SCHEDULE, 6000, "2027-01-09");

    expect(listGoals(scheduleGoal(schedule, 10_000, "2027-01-10"))).toEqual([8000, 6000, 10_000]);
  });

  it("replaces a goal that has the same effective date", () => {
    const schedule = scheduleGoal(INITIAL_SCHEDULE, 6000, "2027-01-10");

    expect(listGoals(scheduleGoal(schedule, 10_000, "2027-01-10"))).toEqual([8000, 8000, 10_000]);
  });

  it("replaces a goal that has a later effective date", () => {
    const schedule = scheduleGoal(INITIAL_SCHEDULE, 6000, "2027-01-10");

    expect(listGoals(scheduleGoal(schedule, 10_000, "2027-01-09"))).toEqual([8000, 10_000, 10_000]);
  });

  it("throws on an invalid goal", () => {
    expect(() => scheduleGoal(INITIAL_SCHEDULE, 8250, "2027-01-09")).toThrow("received 8250");
  });
});
