import { getUnsealedVerses } from "@lampway/core";
import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../../test/fakeTime";
import { reopenApp } from "../../../test/runtimeActions";
import { getCurrentStreak, loadAllRecords } from "../../../test/runtimeQueries";
import { launchApp } from "../../../test/testRuntime";

installFakeTime();

/** `stepCounts` maps a local time to the steps that history holds for it. */
function launchWithHistory(stepCounts, { settings, days } = {}) {
  const stepSamples = Object.entries(stepCounts).map(([time, stepCount]) => ({
    timestampMs: Date.parse(time),
    stepCount,
  }));
  return launchApp({ days, device: { stepSamples }, settings: { onboardedDate: "2027-01-01", ...settings } });
}

async function loadPastDays(app) {
  return (await loadAllRecords(app)).days.slice(0, -1);
}

describe("backfill", () => {
  it("extends a streak of 5 by two met days without a launch", async () => {
    const days = [2, 3, 4, 5, 6].map((day) => createDayRecord({ date: `2027-01-0${day}`, steps: 8000 }));

    const app = await launchWithHistory({ "2027-01-07T12:00": 8200, "2027-01-08T12:00": 9000 }, { days });

    expect(getCurrentStreak(app).current).toBe(7);
  });

  it("unseals nothing", async () => {
    const app = await launchWithHistory({ "2027-01-08T12:00": 9000 });

    expect((await loadPastDays(app)).map(getUnsealedVerses)).toEqual([[]]);
  });

  it.each([
    [3000, 5000],
    [5000, 3000],
  ])("keeps the larger of a stored %i and history's %i", async (steps, historyCount) => {
    const days = [createDayRecord({ date: "2027-01-08", steps })];

    const app = await launchWithHistory({ "2027-01-08T12:00": historyCount }, { days });

    expect(await loadPastDays(app)).toMatchObject([{ steps: 5000 }]);
  });

  it("reaches the oldest day that history holds", async () => {
    const app = await launchWithHistory({ "2027-01-01T12:00": 100, "2027-01-02T12:00": 100 });

    expect(await loadPastDays(app)).toMatchObject([{ date: "2027-01-02" }]);
  });

  it("selects no verses for a day without steps", async () => {
    const app = await launchWithHistory({});
    const getFraction = vi.spyOn(app.runtime.services.random, "getFraction");

    await reopenApp(app);

    expect(getFraction).not.toHaveBeenCalled();
  });

  it("stops at the onboarding date", async () => {
    const settings = { onboardedDate: "2027-01-08" };

    const app = await launchWithHistory({ "2027-01-07T12:00": 9000, "2027-01-08T12:00": 9000 }, { settings });

    expect(await loadPastDays(app)).toMatchObject([{ date: "2027-01-08" }]);
  });

  it("scores each day by the goal in force on it", async () => {
    const settings = { goalSteps: 10_000, previousGoals: [{ lastDate: "2027-01-07", goalSteps: 6000 }] };

    const app = await launchWithHistory({ "2027-01-07T12:00": 7000, "2027-01-08T12:00": 7000 }, { settings });

    expect(await loadPastDays(app)).toMatchObject([{ goalMet: true }, { goalMet: false }]);
  });

  it.each([
    ["23-hour", "2027-03-14", "2027-03-15"],
    ["25-hour", "2027-11-07", "2027-11-08"],
  ])("counts a %s day from midnight to midnight", async (_case, date, nextDate) => {
    vi.setSystemTime(`${nextDate}T09:00`);

    const app = await launchWithHistory({ [`${date}T00:00`]: 1, [`${date}T23:59:59`]: 10, [`${nextDate}T00:00`]: 100 });

    expect(await loadPastDays(app)).toMatchObject([{ date, steps: 11 }]);
  });

  it.each([
    ["a foreground", (app) => reopenApp(app)],
    ["a date change", () => advanceTime(10_000)],
    ["a headless run", (app) => app.runtime.synchronizeInBackground()],
  ])("runs on %s", async (_case, triggerBackfill) => {
    vi.setSystemTime("2027-01-09T23:59:50");
    const app = await launchWithHistory({});
    app.stepSource.addSteps(700, Date.parse("2027-01-08T12:00"));

    await triggerBackfill(app);

    expect((await loadPastDays(app))[0]).toMatchObject({ date: "2027-01-08", steps: 700 });
  });
});
