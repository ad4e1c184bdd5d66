import { createDayRecord, createKeptVerse, createWalkSession } from "@lampway/core/test";
import { describe, expect, it } from "vitest";

import { installFakeTime } from "../../test/fakeTime";
import { getTodayVerses, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

const days = [createDayRecord({ steps: 4000, mood: "weary", unsealedCount: 2 })];

async function loadStoredRecords(app) {
  return loadAllRecords(await relaunchApp(app));
}

describe("keeping", () => {
  it("stores the verse with its day's mood", async () => {
    const app = await launchApp({ days });

    await app.runtime.kept.keepVerse(getTodayVerses(app)[0], "deck");

    expect((await loadStoredRecords(app)).keptVerses).toMatchObject([
      { verseId: "psalm-94-19", date: "2027-01-09", mood: "weary", source: "deck", keptAt: "2027-01-09T14:00:00.000Z" },
    ]);
  });

  it("records a walk's chosen verse", async () => {
    const app = await launchApp({ days, walks: [createWalkSession()] });

    await app.runtime.kept.keepWalkVerse(getTodayVerses(app)[1], createWalkSession());

    expect(await loadStoredRecords(app)).toMatchObject({
      keptVerses: [{ verseId: "matthew-11-28", source: "walk" }],
      walks: [{ keptVerseId: "matthew-11-28" }],
    });
  });
});

describe("removing", () => {
  const keptVerse = createKeptVerse({ date: "2026-06-01" });

  it("deletes the last kept verse of a month from storage", async () => {
    const app = await launchApp({ keptVerses: [keptVerse] });

    await app.runtime.kept.removeKeptVerse(keptVerse);

    expect((await loadStoredRecords(app)).keptVerses).toEqual([]);
  });

  it("is undone with the original record", async () => {
    const app = await launchApp({ keptVerses: [keptVerse] });
    await app.runtime.kept.removeKeptVerse(keptVerse);

    await app.runtime.kept.restoreKeptVerse(keptVerse);

    expect((await loadStoredRecords(app)).keptVerses).toEqual([keptVerse]);
  });
});
