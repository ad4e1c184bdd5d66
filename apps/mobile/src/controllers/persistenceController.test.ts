import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it } from "vitest";

import { advanceTime, delayCalls, flushPromises, installFakeTime } from "../../test/fakeTime";
import { moveToBackground, takeSteps } from "../../test/runtimeActions";
import { getAudioTimeline, getToday, getTodayVerses, listSpokenIndexes } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

const CHECK_IN = { mood: "weary", note: "" };

async function launchWithOneVerse() {
  const app = await launchApp({
    days: [createDayRecord({ date: "2026-12-31" }), createDayRecord({ steps: 2000, unsealedCount: 1 })],
    device: { stepSamples: [{ timestampMs: Date.now(), stepCount: 2000 }] },
  });
  await flushPromises();
  app.storage.writtenKeys = [];
  return app;
}

describe("writes", () => {
  it.each([
    ["an unseal", (app) => takeSteps(app, 2000), "days/2027-01"],
    ["a keep", (app) => app.runtime.kept.keepVerse(getTodayVerses(app)[0], "deck"), "kept/2027-01"],
    ["a mood", (app) => app.runtime.today.saveMood(CHECK_IN), "days/2027-01"],
    ["a goal", (app) => app.runtime.today.saveGoal(6000), "settings"],
    ["a preference", (app) => app.runtime.settings.savePreferences({ silenceSec: 15 }), "settings"],
    ["a reminder time", (app) => app.runtime.settings.saveReminderTime("07:30"), "settings"],
  ])("store %s at once, in one value", async (_case, changeState, expectedName) => {
    const app = await launchWithOneVerse();

    await changeState(app);

    expect(new Set(app.storage.writtenKeys)).toEqual(new Set([`lampway/${expectedName}`]));
  });

  it("store steps at once on a move to the background", async () => {
    const app = await launchWithOneVerse();
    await takeSteps(app, 10);

    await moveToBackground(app);

    expect(app.storage.writtenKeys).toEqual(["lampway/days/2027-01"]);
  });

  it.each([
    [30, 0],
    [31, 1],
    [300, 9],
  ])("for %i seconds of step readings number %i", async (readingCount, expectedWriteCount) => {
    const app = await launchWithOneVerse();

    for (let index = 0; index < readingCount; index += 1) await takeSteps(app, 2);

    expect(app.storage.writtenKeys).toHaveLength(expectedWriteCount);
  });

  it("keep to the 30-second limit during a walk", async () => {
    const app = await launchApp({ scenario: "plus" });
    await app.runtime.walk.beginWalk();
    await flushPromises();
    app.storage.writtenKeys = [];

    for (let index = 0; index < 60; index += 1) await takeSteps(app, 2);

    expect(app.storage.writtenKeys).toEqual(["lampway/days/2027-01", "lampway/walks/2027-01"]);
  });

  it("store several milestones crossed at once together", async () => {
    const app = await launchApp({ scenario: "plus" });
    await moveToBackground(app);
    app.storage.writtenKeys = [];
    await takeSteps(app, 8000);

    await app.runtime.synchronizeInBackground();

    expect(app.storage.writtenKeys).toEqual(["lampway/days/2027-01"]);
  });

  it("are skipped on a relaunch that changes nothing", async () => {
    const app = await relaunchApp(await launchWithOneVerse());

    await advanceTime(60_000);

    expect(app.storage.writtenKeys).toEqual([]);
  });

  it("complete before the verse is read", async () => {
    const app = await launchWithOneVerse();
    delayCalls(app.storage, "setItem", 200);

    await takeSteps(app, 2000);
    await advanceTime(199);

    expect(getAudioTimeline(app)).toEqual([]);
  });
});

describe("a failed write", () => {
  async function failToSaveMood() {
    const app = await launchWithOneVerse();
    app.storage.failWrites = true;
    await app.runtime.today.saveMood(CHECK_IN);
    return app;
  }

  it("keeps the state in memory", async () => {
    expect(getToday(await failToSaveMood()).mood).toBe("weary");
  });

  it("shows the banner until a retry succeeds", async () => {
    const app = await failToSaveMood();
    expect(app.runtime.stores.status.getState().hasWriteFailed).toBe(true);

    app.storage.failWrites = false;
    await advanceTime(30_000);

    expect(app.runtime.stores.status.getState().hasWriteFailed).toBe(false);
  });

  it("is retried until it succeeds", async () => {
    const app = await failToSaveMood();
    await advanceTime(100_000);

    app.storage.failWrites = false;
    await advanceTime(30_000);

    expect(getToday(await relaunchApp(app)).mood).toBe("weary");
  });

  it("does not confirm a keep", async () => {
    const app = await failToSaveMood();

    expect(await app.runtime.kept.keepVerse(getTodayVerses(app)[0], "reveal")).toBe(false);
  });

  it("does not prevent a reading", async () => {
    const app = await failToSaveMood();

    await takeSteps(app, 2000);
    await advanceTime(1500);

    expect(listSpokenIndexes(app)).toEqual([2]);
  });
});
