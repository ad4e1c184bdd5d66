import { describe, expect, it } from "vitest";

import { createDayRecord } from "../../test/builders";
import type { DayRecord } from "../days/dayRecord";
import { selectVerseForNow } from "./selectVerseForNow";
import type { Mood } from "./verse";
import { createVerseLibrary } from "./verseLibrary";

const MOODS_BY_ID: Record<string, Mood[]> = { weary1: ["weary"], weary2: ["weary"], joyful1: ["joyful"] };
const library = createVerseLibrary(
  Object.entries(MOODS_BY_ID).map(([id, moods]) => ({ id, moods, book: "Sample", chapter: 1, verse: "1", text: id })),
);

function selectVerseId(today: DayRecord, unsealedIds: string[], keptIds: string[] = []) {
  const unsealedVerses = unsealedIds.map((verseId) => ({ verseId, date: "2026-06-01", index: 1 as const, mood: null }));
  return selectVerseForNow(today, { unsealedVerses, keptVerseIds: new Set(keptIds), library })?.verseId ?? null;
}

describe("selectVerseForNow", () => {
  const wearyDay = createDayRecord({ mood: "weary" });

  it("selects nothing before a check-in", () => {
    expect(selectVerseId(createDayRecord(), ["weary1"])).toBeNull();
  });

  it("selects a verse that carries the mood", () => {
    expect(selectVerseId(wearyDay, ["joyful1", "weary1"])).toBe("weary1");
  });

  it("selects nothing when no unsealed verse carries the mood", () => {
    expect(selectVerseId(wearyDay, ["joyful1"], ["joyful1"])).toBeNull();
  });

  it.each(["weary1", "weary2"])("prefers the kept verse %s", (keptId) => {
    expect(selectVerseId(wearyDay, ["weary1", "weary2"], [keptId])).toBe(keptId);
  });

  it("skips a verse that is sealed again today", () => {
    const today = createDayRecord({ mood: "weary", verseIds: ["a", "b", "weary1", "d"] });

    expect(selectVerseId(today, ["weary1"])).toBeNull();
  });

  it("selects another verse on the next day", () => {
    const nextDay = createDayRecord({ mood: "weary", date: "2027-01-10" });

    const verseIds = [wearyDay, nextDay].map((day) => selectVerseId(day, ["weary1", "weary2"]));

    expect(verseIds).toEqual(["weary2", "weary1"]);
  });
});
