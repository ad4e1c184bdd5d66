import { describe, expect, it } from "vitest";

import { createDayRecord, createSelectionContext, createVerses } from "../../test/builders";
import { applyMoodCheckIn, truncateNote } from "./moodCheckIn";

const context = createSelectionContext({
  verses: [...createVerses(["x", "y"], ["joyful"]), ...createVerses([..."abcdefgh"], ["anxious"])],
  getRandomFraction: () => 0,
});

function saveAnxiousMood(dayOverrides, note = "") {
  const day = createDayRecord({ verseIds: ["a", "b", "c", "d"], ...dayOverrides });
  return applyMoodCheckIn(day, { mood: "anxious", note }, context);
}

function listVerseIds(day) {
  return day.milestones.map((record) => record.verseId);
}

describe("applyMoodCheckIn", () => {
  it("replaces all four sealed verses with different ones of the new mood", () => {
    expect(listVerseIds(saveAnxiousMood({ mood: null }))).toEqual(["e", "f", "g", "h"]);
  });

  it("keeps an unsealed verse", () => {
    expect(listVerseIds(saveAnxiousMood({ mood: "joyful", unsealedCount: 1 }))).toEqual(["a", "e", "f", "g"]);
  });

  it("changes only the note when the mood is the same", () => {
    const day = saveAnxiousMood({ mood: "anxious", moodNote: "Before" }, "After");

    expect(day).toEqual(createDayRecord({ verseIds: ["a", "b", "c", "d"], mood: "anxious", moodNote: "After" }));
  });

  it.each(["", " \n\t"])("stores the blank note %j as null", (note) => {
    expect(saveAnxiousMood({ moodNote: "Before" }, note).moodNote).toBeNull();
  });

  it("accepts 140 code points that take 280 code units", () => {
    expect(saveAnxiousMood({}, "🙏".repeat(140)).moodNote).toHaveLength(280);
  });

  it("throws on 141 code points", () => {
    expect(() => saveAnxiousMood({}, "a".repeat(141))).toThrow("received 141");
  });
});

describe("truncateNote", () => {
  it("keeps a surrogate pair whole at the limit", () => {
    expect(truncateNote(`${"a".repeat(139)}🙏🙏`).slice(138)).toBe("a🙏");
  });
});
