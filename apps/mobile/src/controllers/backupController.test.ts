import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../test/fakeTime";
import { exportBackupText, importBackupText } from "../../test/runtimeActions";
import {
  getAudioTimeline,
  getCurrentStreak,
  getCurrentTier,
  getTodayVerses,
  loadAllRecords,
} from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

/** Returns a process in which the month of `date` is stored but not loaded. */
async function launchWithOldDay(date) {
  return relaunchApp(await launchApp({ days: [createDayRecord({ date, steps: 8000 })] }));
}

async function exportFromSubscriber() {
  const settings = { goalSteps: 6000, translation: "kjv", onboardedDate: "2026-12-01" };
  const days = [createDayRecord({ steps: 8000, unsealedCount: 4 })];
  return exportBackupText(await launchApp({ scenario: "plus", settings, days }));
}

describe("exportBackup", () => {
  it("names the file by the local date", async () => {
    vi.setSystemTime("2027-01-09T23:00");
    const app = await launchApp();

    await app.runtime.backup.exportBackup();

    expect(app.fileTransfer.cachedFiles).toMatchObject([{ fileName: "lampway-backup-2027-01-09.json" }]);
  });

  it("includes the months that were not loaded", async () => {
    const text = await exportBackupText(await launchWithOldDay("2026-06-01"));

    expect(JSON.parse(text).days).toMatchObject([{ date: "2026-06-01" }, { date: "2027-01-09" }]);
  });

  it("holds no entitlement", async () => {
    const fieldNames = Object.keys(JSON.parse(await exportFromSubscriber()));

    expect(fieldNames).toEqual(["format", "version", "exportedAt", "settings", "days", "keptVerses", "walks"]);
  });
});

describe("pickBackup", () => {
  it("resolves to null when the picker is dismissed", async () => {
    const app = await launchApp();

    expect(await app.runtime.backup.pickBackup()).toBeNull();
  });

  it("rejects a file over 50 MB without reading it", async () => {
    const app = await launchApp();
    app.fileTransfer.pickFile = async () => ({ sizeBytes: 50_000_001, readBytes: expect.unreachable });

    expect(await app.runtime.backup.pickBackup()).toEqual({ status: "rejected", rejection: { cause: "tooLarge" } });
  });

  it.each([
    ["valid", undefined],
    ["truncated", -20],
  ])("changes nothing for a %s file", async (_case, endIndex) => {
    const app = await launchApp({ days: [createDayRecord()] });
    app.fileTransfer.setPickedFile((await exportFromSubscriber()).slice(0, endIndex));

    await app.runtime.backup.pickBackup();

    expect((await loadAllRecords(app)).days).toEqual([createDayRecord()]);
  });
});

describe("importing a subscriber's backup on the free tier", () => {
  async function importFromSubscriber(scenario = "free") {
    const app = await launchApp({ scenario, device: { motionStatus: "available" } });
    await importBackupText(app, await exportFromSubscriber());
    return app;
  }

  it("grants no Plus", async () => {
    expect(getCurrentTier(await importFromSubscriber())).toBe("free");
  });

  it("unseals none of today's locked verses", async () => {
    expect(getTodayVerses(await importFromSubscriber())).toHaveLength(2);
  });

  it("autoplays nothing", async () => {
    const app = await importFromSubscriber();

    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([]);
  });

  it.each([
    ["keeps the phone's settings after", "free", { goalSteps: 8000, translation: "web", onboardedDate: "2027-01-09" }],
    ["takes the file's settings during", "fresh", { goalSteps: 6000, translation: "kjv", onboardedDate: "2026-12-01" }],
  ])("%s onboarding", async (_case, scenario, expectedSettings) => {
    const app = await importFromSubscriber(scenario);

    expect(app.runtime.stores.settings.getState()).toMatchObject(expectedSettings);
  });

  it("does not end onboarding before the permissions", async () => {
    const app = await relaunchApp(await importFromSubscriber("fresh"));

    expect(app.runtime.stores.settings.getState().onboarded).toBe(false);
  });

  it("unseals none of today's locked verses during onboarding", async () => {
    const app = await importFromSubscriber("fresh");

    await app.runtime.settings.completeOnboarding(6000);

    expect(getTodayVerses(app)).toHaveLength(2);
  });
});

describe("importing into a month that is not loaded", () => {
  it("joins the file's days to the phone's in the stored streak", async () => {
    const app = await launchWithOldDay("2026-06-01");

    await importBackupText(app, await exportBackupText(await launchWithOldDay("2026-06-02")));

    expect(getCurrentStreak(await relaunchApp(app)).best).toBe(2);
  });

  it("writes nothing when that month cannot be read", async () => {
    const text = await exportBackupText(await launchWithOldDay("2026-06-02"));
    const app = await launchWithOldDay("2026-06-01");
    app.storage.failReads = true;

    await expect(importBackupText(app, text)).rejects.toThrow("failReads");

    expect(app.storage.writtenKeys).toEqual([]);
  });
});
