import { describe, expect, it } from "vitest";

import {
  createDayRecord,
  createKeptVerse,
  createSelectionContext,
  createWalkSession,
  createVerses,
  TODAY,
} from "../../test/builders";
import { getAutoplayPendingVerses, getUnsealedVerses } from "../days/milestones";
import { mergeRecords } from "./mergeRecords";

const NO_RECORDS = { days: [], keptVerses: [], walks: [] };

function mergePartialRecords(local, imported, tier = "free") {
  const context = createSelectionContext({ verses: createVerses([..."wxyz"], ["weary"]), getRandomFraction: () => 0 });
  return mergeRecords(
    { ...NO_RECORDS, ...local },
    { ...NO_RECORDS, ...imported },
    { ...context, todayDate: TODAY, tier },
  );
}

function mergeDays(localOverrides, importedOverrides, tier) {
  const localDay = createDayRecord({ verseIds: ["a", "b", "c", "d"], ...localOverrides });
  const importedDay = createDayRecord({ verseIds: ["e", "f", "g", "h"], ...importedOverrides });
  return mergePartialRecords({ days: [localDay] }, { days: [importedDay] }, tier).days.at(-1);
}

function listVerseIds(records) {
  return records.map((record) => record.verseId);
}

describe("a date in both", () => {
  it.each([
    [1000, 1500],
    [1500, 1000],
  ])("takes the larger of %i and %i steps", (localSteps, importedSteps) => {
    expect(mergeDays({ steps: localSteps }, { steps: importedSteps }).steps).toBe(1500);
  });

  it("takes a goal met in the file", () => {
    expect(mergeDays({ goalSteps: 10_000 }, { goalSteps: 6000, steps: 6000 }).goalMet).toBe(true);
  });

  it("keeps a goal met on the phone", () => {
    expect(mergeDays({ goalSteps: 6000, steps: 6000 }, { goalSteps: 10_000, steps: 7000 }).goalMet).toBe(true);
  });

  it.each([
    ["its own check-in", { mood: "joyful", moodNote: "Phone" }, { mood: "joyful", moodNote: "Phone" }],
    ["only a mood", { mood: "joyful" }, { mood: "joyful", moodNote: "File" }],
    ["no check-in", {}, { mood: "weary", moodNote: "File" }],
  ])("fills only what is missing when the phone has %s", (_case, localCheckIn, expectedCheckIn) => {
    expect(mergeDays(localCheckIn, { mood: "weary", moodNote: "File" })).toMatchObject(expectedCheckIn);
  });

  it("takes each unsealed milestone from the phone before the file", () => {
    expect(listVerseIds(getUnsealedVerses(mergeDays({ unsealedCount: 1 }, { unsealedCount: 2 })))).toEqual(["a", "f"]);
  });

  it("selects the sealed verses again for the file's mood", () => {
    expect(listVerseIds(mergeDays({ unsealedCount: 1 }, { mood: "weary" }).milestones)).toEqual(["a", "w", "x", "y"]);
  });

  it("replaces a locked verse that the file unseals at another index", () => {
    const day = mergeDays({}, { unsealedCount: 1, verseIds: ["c", "f", "g", "h"] });

    expect(listVerseIds(day.milestones)).toEqual(["c", "w", "x", "y"]);
  });
});

describe("four verses unsealed in the file", () => {
  it.each([
    ["today", "free", "2027-01-09", ["e", "f"]],
    ["a future date", "free", "2027-01-10", ["e", "f"]],
    ["a past date", "free", "2027-01-08", ["e", "f", "g", "h"]],
    ["today", "plus", "2027-01-09", ["e", "f", "g", "h"]],
  ])("for %s unseal only what the %s tier allows", (_case, tier, date, expectedIds) => {
    expect(listVerseIds(getUnsealedVerses(mergeDays({}, { date, unsealedCount: 4 }, tier)))).toEqual(expectedIds);
  });
});

describe("mergeRecords", () => {
  it("keeps the days of both sides", () => {
    const local = { days: [createDayRecord({ date: "2027-01-07" })] };

    const { days } = mergePartialRecords(local, { days: [createDayRecord({ date: "2027-01-08" })] });

    expect(days.map((day) => day.date)).toEqual(["2027-01-07", "2027-01-08"]);
  });

  it("imports no pending autoplay", () => {
    const { milestones } = createDayRecord({ unsealedCount: 4 });

    const day = mergeDays({}, { milestones: milestones.map((record) => ({ ...record, autoplayPending: true })) });

    expect(getAutoplayPendingVerses(day)).toEqual([]);
  });

  it("prefers the phone's keep of the same verse", () => {
    const local = { keptVerses: [createKeptVerse({ id: "phone" })] };

    const { keptVerses } = mergePartialRecords(local, { keptVerses: [createKeptVerse({ id: "file" })] });

    expect(keptVerses).toMatchObject([{ id: "phone" }]);
  });

  it("closes a walk that was exported in progress", () => {
    const { walks } = mergePartialRecords({}, { walks: [createWalkSession({ endedAt: null })] });

    expect(walks).toMatchObject([{ endedAt: "2027-01-09T13:30:00.000Z" }]);
  });
});
