import { describe, expect, it } from "vitest";

import { installFakeTime } from "../fakeTime";
// The fixtures are what release 1.0 writes. Later releases must open them unchanged, so never regenerate them.
import backupText from "../fixtures/backup-v1.json?raw";
import storedData from "../fixtures/stored-data-v1.json";
import { importBackupText } from "../runtimeActions";
import { getCurrentStreak, loadAllRecords } from "../runtimeQueries";
import { launchApp, launchWithEntries } from "../testRuntime";

installFakeTime();

describe("stored data of format version 1", () => {
  function launchOnFixture() {
    const entries = Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)]);
    return launchWithEntries(entries, { billingMode: "offline" });
  }

  function listFixtureRecords(collection) {
    return Object.entries(storedData).flatMap(([key, { data }]) => (key.includes(`/${collection}/`) ? data : []));
  }

  it("opens with every record", async () => {
    expect(await loadAllRecords(await launchOnFixture())).toEqual({
      days: listFixtureRecords("days"),
      keptVerses: listFixtureRecords("kept"),
      walks: listFixtureRecords("walks"),
    });
  });

  it.each([
    ["settings", (stores) => stores.settings.getState()],
    ["entitlement", (stores) => stores.entitlement.getState().entitlement],
    ["history-checkpoint", (stores) => stores.days.getState().checkpoint],
  ])("opens with its %s", async (name, getValue) => {
    const app = await launchOnFixture();

    expect(getValue(app.runtime.stores)).toEqual(storedData[`lampway/${name}`].data);
  });

  it("takes the best streak from the checkpoint", async () => {
    const app = await launchOnFixture();

    expect(app.runtime.stores.days.getState().unloadedMonths).toEqual(["2026-11"]);
    expect(getCurrentStreak(app)).toEqual({ current: 4, best: 7 });
  });
});

describe("a backup file of format version 1", () => {
  it("is imported whole during onboarding", async () => {
    const { settings, days, keptVerses, walks } = JSON.parse(backupText);
    const app = await launchApp({ scenario: "fresh" });

    await importBackupText(app, backupText);

    expect(await loadAllRecords(app)).toEqual({ days, keptVerses, walks });
    expect(app.runtime.stores.settings.getState()).toEqual({ ...settings, onboarded: false });
  });

  it("adds no duplicates when it is imported twice", async () => {
    const app = await launchApp();

    await importBackupText(app, backupText);
    await importBackupText(app, backupText);

    const { days, keptVerses } = await loadAllRecords(app);
    expect([days.length, keptVerses.length]).toEqual([30, 12]);
  });
});
