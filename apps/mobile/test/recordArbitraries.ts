import { KEEP_SOURCES, MOODS, shiftDate, type UserRecords } from "@lampway/core";
import { createDayRecord, createKeptVerse, createWalkSession, library, TODAY } from "@lampway/core/test";
import fc from "fast-check";

// Few verses and mostly recent dates, so that two generated sets often collide.
const verseId = fc.constantFrom(...library.verses.slice(0, 12).map((verse) => verse.id));
const date = fc.oneof(fc.nat(3), fc.nat(400)).map((dayCount) => shiftDate(TODAY, -dayCount));
const mood = fc.option(fc.constantFrom(...MOODS), { freq: 2 });
const note = fc.string({ unit: "binary", maxLength: 140 }).filter((text) => text.trim() !== "");

const day = fc.record({
  date,
  mood,
  goalSteps: fc.constantFrom(1000, 8000, 50_000),
  steps: fc.nat(16_000),
  moodNote: fc.option(note, { freq: 2 }),
  verseIds: fc.uniqueArray(verseId, { minLength: 4, maxLength: 4 }),
});
const keptVerse = fc.record({ verseId, date, mood, source: fc.constantFrom(...KEEP_SOURCES) });
const walk = fc.record({ date, sessionSteps: fc.nat(9000), keptVerseId: fc.option(verseId) });

/** The records of a Plus user, for whom every passed milestone has unsealed. */
export const userRecords: fc.Arbitrary<UserRecords> = fc.record({
  days: fc.uniqueArray(
    day.map((fields) => createDayRecord({ ...fields, unsealedCount: (4 * fields.steps) / fields.goalSteps })),
    { selector: (record) => record.date },
  ),
  keptVerses: fc.uniqueArray(keptVerse.map(createKeptVerse), { selector: (record) => record.verseId }),
  walks: fc.uniqueArray(walk.map(createWalkSession), { selector: (record) => record.id }),
});
