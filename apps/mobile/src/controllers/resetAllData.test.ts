import { describe, expect, it } from "vitest";

import { advanceTime, delayCalls, flushPromises, installFakeTime } from "../../test/fakeTime";
import { reopenApp, takeSteps } from "../../test/runtimeActions";
import { getAudioTimeline, getCurrentTier, getToday, listEventTexts, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

function launchOfflineSubscriber() {
  return launchApp({ scenario: "month", settings: { reminderTime: "07:30" }, device: { billingMode: "offline" } });
}

describe("resetAllData", () => {
  it("deletes every key of the app, quarantined values included", async () => {
    const app = await launchOfflineSubscriber();
    app.storage.entries.set("lampway/quarantine/1/settings", "{").set("other-library/key", "value");

    await app.runtime.resetAllData();

    expect([...app.storage.entries.keys()]).toEqual(["other-library/key"]);
  });

  it.each([
    ["the records in memory", loadAllRecords, { days: [], keptVerses: [], walks: [] }],
    ["the onboarded flag", (app) => app.runtime.stores.settings.getState().onboarded, false],
    ["the cached entitlement", getCurrentTier, "free"],
    ["cached files", (app) => app.fileTransfer.cachedFiles, []],
    ["notifications", (app) => app.notifier.listActive(), []],
    ["the widgets", (app) => listEventTexts(app, "widget").at(-1), "null"],
  ])("clears %s", async (_case, getValue, expectedValue) => {
    const app = await launchOfflineSubscriber();
    await app.runtime.backup.exportBackup();

    await app.runtime.resetAllData();

    expect(await getValue(app)).toEqual(expectedValue);
  });

  it("asks the store again, so that a subscriber keeps Plus", async () => {
    const app = await launchApp({ scenario: "plus" });

    await app.runtime.resetAllData();
    await flushPromises();

    expect(getCurrentTier(app)).toBe("plus");
  });

  it("silences a walk during its verse", async () => {
    const app = await launchOfflineSubscriber();
    await app.runtime.walk.beginWalk();
    await takeSteps(app, 4000);
    await advanceTime(3000);

    await app.runtime.resetAllData();
    await advanceTime(120_000);

    expect(getAudioTimeline(app).slice(3)).toEqual([
      [3000, "speechEnd"],
      [3000, "audioRestore"],
    ]);
  });

  it("leaves no background session for a walk that was starting", async () => {
    const app = await launchOfflineSubscriber();
    delayCalls(app.stepSource, "queryStepCount", 150);
    delayCalls(app.storage, "multiRemove", 100);

    await Promise.all([app.runtime.walk.beginWalk(), app.runtime.resetAllData(), advanceTime(1000)]);

    expect(app.audioSession.hasBackgroundSession()).toBe(false);
  });

  it("forgets live steps that history does not hold", async () => {
    const app = await launchApp({ device: { motionStatus: "liveOnly" } });
    await takeSteps(app, 0);
    await takeSteps(app, 50);

    await app.runtime.resetAllData();
    await app.runtime.settings.completeOnboarding(8000);

    expect(getToday(app).steps).toBe(0);
  });
});

describe("no late write restores a record", () => {
  it("from a step query that was pending", async () => {
    const app = await launchOfflineSubscriber();
    app.stepSource.addSteps(20_000, Date.parse("2027-01-08T12:00"));
    delayCalls(app.stepSource, "queryStepCount", 1000);
    await reopenApp(app);
    await takeSteps(app, 4000);

    await app.runtime.resetAllData();
    await advanceTime(60_000);

    expect([...app.storage.entries.keys()]).toEqual([]);
  });

  it.each([
    ["a save that was in progress", "setItem", 0],
    ["an unseal during the deletion", "multiRemove", 4000],
  ])("from %s", async (_case, methodName, laterStepCount) => {
    const app = await launchOfflineSubscriber();
    delayCalls(app.storage, methodName, 700);
    await takeSteps(app, 2000);

    void app.runtime.resetAllData();
    await takeSteps(app, laterStepCount);
    await advanceTime(60_000);

    expect([...app.storage.entries.keys()]).toEqual([]);
  });
});

describe("a deletion that fails part way", () => {
  it("stores again the records that the screens still show", async () => {
    const app = await launchOfflineSubscriber();
    const { multiRemove } = app.storage;
    app.storage.multiRemove = (keys) =>
      keys.includes("lampway/settings") ? Promise.reject(new Error("removal failed")) : multiRemove(keys);

    await expect(app.runtime.resetAllData()).rejects.toThrow("removal failed");

    expect((await loadAllRecords(await relaunchApp(app))).days).toHaveLength(31);
  });
});
