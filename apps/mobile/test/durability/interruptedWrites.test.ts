import { EMPTY_HISTORY_SUMMARY, extendSummary } from "@lampway/core";
import { createDayRecord, createKeptVerse, createWalkSession } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { installFakeTime } from "../fakeTime";
import { exportBackupText, importBackupText, reopenApp } from "../runtimeActions";
import { getToday, loadAllRecords } from "../runtimeQueries";
import { launchApp, launchWithEntries, relaunchApp } from "../testRuntime";

installFakeTime();

function createRecords(dates, verseId) {
  return {
    days: dates.map((date) => createDayRecord({ date, steps: 8000, unsealedCount: 2 })),
    keptVerses: [createKeptVerse({ date: dates[0], verseId })],
    walks: [createWalkSession({ date: dates[0] })],
  };
}

const PHONE_RECORDS = createRecords(["2026-06-01", "2026-12-31", "2027-01-08"], "psalm-94-19");
const FILE_RECORDS = createRecords(["2026-05-31", "2026-06-02", "2027-01-07"], "matthew-11-28");

async function importFile(app) {
  await importBackupText(app, await exportBackupText(await launchApp(FILE_RECORDS)));
}

/** Runs `operation`, then launches one process on each state that storage passed through. */
async function relaunchAfterEachWrite(operation) {
  const app = await relaunchApp(await launchApp(PHONE_RECORDS));
  const { entries } = app.storage;
  const snapshots = [];
  // Spying on the map also records the states inside a `multiRemove`, which is not atomic.
  for (const methodName of ["set", "delete"]) {
    vi.spyOn(entries, methodName).mockImplementation((...args) => {
      Map.prototype[methodName].apply(entries, args);
      snapshots.push([...entries]);
    });
  }
  await operation(app);
  expect(snapshots.length).toBeGreaterThan(1);
  return Promise.all(snapshots.map((snapshot) => launchWithEntries(snapshot)));
}

describe("a kill between any two writes", () => {
  const PRESERVING_OPERATIONS = [
    ["an import", importFile],
    ["a checkpoint update", (app) => reopenApp(app, "2027-03-20T09:00")],
    ["a clock change into old months", (app) => reopenApp(app, "2026-06-03T09:00")],
  ];

  it.each(PRESERVING_OPERATIONS)("of %s loses no record", async (_case, operation) => {
    for (const app of await relaunchAfterEachWrite(operation)) {
      const records = Object.values(await loadAllRecords(app)).flat();

      expect(records).toEqual(expect.arrayContaining(Object.values(PHONE_RECORDS).flat()));
    }
  });

  it.each([...PRESERVING_OPERATIONS, ["a reset", (app) => app.runtime.resetAllData()]])(
    "of %s leaves a history summary that matches the days",
    async (_case, operation) => {
      for (const app of await relaunchAfterEachWrite(operation)) {
        const { pastSummary, todayDate } = app.runtime.stores.days.getState();
        const { days } = await loadAllRecords(app);

        expect(pastSummary).toEqual(extendSummary(EMPTY_HISTORY_SUMMARY, days, todayDate));
      }
    },
  );

  it("of an import is completed by importing again", async () => {
    for (const app of await relaunchAfterEachWrite(importFile)) {
      await importFile(app);

      const { days, keptVerses, walks } = await loadAllRecords(app);
      expect([days.length, keptVerses.length, walks.length]).toEqual([7, 2, 2]);
    }
  });

  it("of a goal change applies the goal to today", async () => {
    for (const app of await relaunchAfterEachWrite(({ runtime }) => runtime.today.saveGoal(6000))) {
      expect(getToday(app).goalSteps).toBe(6000);
    }
  });

  it("of a reset shows Onboarding only after the last write", async () => {
    const apps = await relaunchAfterEachWrite((app) => app.runtime.resetAllData());

    const firstOnboardingApp = apps.find((app) => !app.runtime.stores.settings.getState().onboarded);

    expect(firstOnboardingApp.storage.entries.size).toBe(0);
  });
});
