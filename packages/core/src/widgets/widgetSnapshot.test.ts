import { describe, expect, it } from "vitest";

import { createDayRecord, library, TODAY, VERSE_IDS } from "../../test/builders";
import { EMPTY_HISTORY_SUMMARY, extendSummary } from "../history/historySummary";
import { createWidgetSnapshot, createWidgetVerse } from "./widgetSnapshot";

const YESTERDAY = "2027-01-08";

function createSnapshot(today, pastDays = []) {
  const pastSummary = extendSummary(EMPTY_HISTORY_SUMMARY, pastDays, TODAY);
  return createWidgetSnapshot({ today, pastSummary, nextGoalSteps: 10_000, library });
}

describe("createWidgetSnapshot", () => {
  it("holds no mood, note or sealed verse", () => {
    const today = createDayRecord({ steps: 1200, mood: "grieving", moodNote: "A private note" });

    expect(createSnapshot(today)).toEqual({
      date: "2027-01-09",
      steps: 1200,
      goalSteps: 8000,
      nextGoalSteps: 10_000,
      streak: 0,
      lastGoalMetDate: null,
      verse: null,
    });
  });

  it("keeps yesterday's streak until today's goal is met", () => {
    const pastDays = [createDayRecord({ date: YESTERDAY, steps: 9000 })];

    const snapshot = createSnapshot(createDayRecord({ steps: 200 }), pastDays);

    expect(snapshot).toMatchObject({ streak: 1, lastGoalMetDate: "2027-01-08" });
  });

  it("adds today to the streak once its goal is met", () => {
    const pastDays = [createDayRecord({ date: YESTERDAY, steps: 9000 })];

    const snapshot = createSnapshot(createDayRecord({ steps: 8000 }), pastDays);

    expect(snapshot).toMatchObject({ streak: 2, lastGoalMetDate: "2027-01-09" });
  });

  it("holds today's latest unsealed verse", () => {
    expect(createSnapshot(createDayRecord({ unsealedCount: 2 })).verse.reference).toBe("Matthew 11:28");
  });

  it("holds an earlier day's latest verse until one unseals today", () => {
    const pastDays = [createDayRecord({ date: YESTERDAY, unsealedCount: 3 })];

    expect(createSnapshot(createDayRecord(), pastDays).verse.reference).toBe("John 14:27");
  });

  it("does not reveal the day's mood through the palette", () => {
    const verse = library.verses.find(({ moods }) => moods.length > 1);
    const day = createDayRecord({ unsealedCount: 1, verseIds: [verse.id, ...VERSE_IDS.slice(1)] });

    expect(createSnapshot({ ...day, mood: verse.moods[1] })).toEqual(createSnapshot(day));
  });
});

describe("createWidgetVerse", () => {
  it("shortens a long passage to 140 characters", () => {
    const verse = { ...library.verses[0], text: "word ".repeat(60) };

    expect(createWidgetVerse(verse).excerpt).toHaveLength(140);
  });
});
