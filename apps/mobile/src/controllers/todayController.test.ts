import { createDayRecord, library } from "@lampway/core/test";
import { describe, expect, it } from "vitest";

import { advanceTime, installFakeTime } from "../../test/fakeTime";
import { reopenApp, takeSteps } from "../../test/runtimeActions";
import { getCurrentStreak, getToday, getTodayVerses, listSpokenIndexes } from "../../test/runtimeQueries";
import { launchApp } from "../../test/testRuntime";

installFakeTime();

describe("the free tier at the goal", () => {
  it("reads only the first two verses", async () => {
    const app = await launchApp();

    await takeSteps(app, 8000);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
  });

  it("counts toward the streak", async () => {
    const app = await launchApp();

    await takeSteps(app, 8000);

    expect(getCurrentStreak(app).current).toBe(1);
  });
});

describe("saveGoal", () => {
  it("applies today while every milestone is sealed", async () => {
    const app = await launchApp();

    await app.runtime.today.saveGoal(6000);

    expect(getToday(app).goalSteps).toBe(6000);
  });

  it("unseals what the steps pass under a lower goal", async () => {
    const app = await launchApp();
    await takeSteps(app, 1500);

    await app.runtime.today.saveGoal(3000);

    expect(getTodayVerses(app)).toHaveLength(2);
  });

  it("applies from tomorrow after an unseal", async () => {
    const app = await launchApp();
    await takeSteps(app, 2000);

    await app.runtime.today.saveGoal(12_000);
    expect(getToday(app).goalSteps).toBe(8000);

    await reopenApp(app, "2027-01-10T09:00");
    expect(getToday(app).goalSteps).toBe(12_000);
  });

  it("does not rescore earlier days", async () => {
    const dates = ["2027-01-06", "2027-01-07", "2027-01-08"];
    const app = await launchApp({
      settings: { goalSteps: 6000, onboardedDate: "2027-01-06" },
      days: dates.map((date) => createDayRecord({ date, goalSteps: 6000, steps: 6000 })),
    });

    await app.runtime.today.saveGoal(10_000);
    dates.forEach((date) => app.stepSource.addSteps(6100, Date.parse(`${date}T12:00`)));
    await reopenApp(app);

    expect(getCurrentStreak(app).current).toBe(3);
  });
});

describe("saveMood", () => {
  it("gives all four verses the mood on the free tier", async () => {
    const app = await launchApp();

    await app.runtime.today.saveMood({ mood: "anxious", note: "" });

    const verses = getToday(app).milestones.map(({ verseId }) => library.getVerse(verseId));
    expect(verses.filter((verse) => verse.moods.includes("anxious"))).toHaveLength(4);
  });

  it("loses no concurrent step reading", async () => {
    const app = await launchApp();

    app.stepSource.addSteps(2000);
    await app.runtime.today.saveMood({ mood: "anxious", note: "" });
    await advanceTime(1);

    expect(getToday(app)).toMatchObject({ steps: 2000, mood: "anxious" });
  });
});

describe("a new day's verses", () => {
  it("exclude yesterday's unsealed verses, but not its locked ones", async () => {
    const app = await launchApp({ services: { random: { getFraction: () => 0 } } });
    await takeSteps(app, 8000);
    const lockedVerseId = getToday(app).milestones[2].verseId;

    await reopenApp(app, "2027-01-10T09:00");

    expect(getToday(app).milestones[0].verseId).toBe(lockedVerseId);
  });
});
