import { getUnsealedVerses } from "@lampway/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { flushPromises, installFakeTime } from "../../test/fakeTime";
import { userRecords } from "../../test/recordArbitraries";
import { exportBackupText, importBackupText } from "../../test/runtimeActions";
import { getCurrentStreak, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

const RUN_OPTIONS = { seed: 1, numRuns: 60 };
const twoPhones = fc.record({ local: userRecords, imported: userRecords, scenario: fc.constantFrom("free", "plus") });

async function launchWithBackup({ local, imported, scenario }) {
  const text = await exportBackupText(await launchApp({ scenario: "plus", ...imported }));
  return { text, app: await launchApp({ scenario, ...local }) };
}

function expectDayPreserved(mergedDay, localDay) {
  expect(mergedDay.steps).toBeGreaterThanOrEqual(localDay.steps);
  for (const fieldName of ["goalSteps", "goalMet", "mood", "moodNote"]) {
    if (localDay[fieldName]) expect(mergedDay[fieldName]).toBe(localDay[fieldName]);
  }
  for (const { index } of getUnsealedVerses(localDay)) {
    expect(mergedDay.milestones[index - 1]).toEqual(localDay.milestones[index - 1]);
  }
}

describe("for random records", () => {
  it("an import after a reset restores what was exported", async () => {
    const property = fc.asyncProperty(userRecords, async (records) => {
      const app = await relaunchApp(await launchApp({ scenario: "plus", ...records }));
      const text = await exportBackupText(app);
      const expectedState = [await loadAllRecords(app), getCurrentStreak(app)];

      await app.runtime.resetAllData();
      await flushPromises();
      await importBackupText(app, text);
      await app.runtime.settings.completeOnboarding(8000);

      const restoredApp = await relaunchApp(app);
      expect([await loadAllRecords(restoredApp), getCurrentStreak(restoredApp)]).toEqual(expectedState);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it("a second import changes nothing", async () => {
    const property = fc.asyncProperty(twoPhones, async (phones) => {
      const { app, text } = await launchWithBackup(phones);
      await importBackupText(app, text);
      const expectedRecords = await loadAllRecords(app);

      await importBackupText(app, text);

      expect(await loadAllRecords(app)).toEqual(expectedRecords);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it("an import loses nothing on the phone", async () => {
    const property = fc.asyncProperty(twoPhones, async (phones) => {
      const { app, text } = await launchWithBackup(phones);
      const local = await loadAllRecords(app);

      await importBackupText(app, text);

      const { days, keptVerses, walks } = await loadAllRecords(await relaunchApp(app));
      expect(keptVerses).toEqual(expect.arrayContaining(local.keptVerses));
      expect(walks).toEqual(expect.arrayContaining(local.walks));
      for (const localDay of local.days) {
        expectDayPreserved(
          days.find((day) => day.date === localDay.date),
          localDay,
        );
      }
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
