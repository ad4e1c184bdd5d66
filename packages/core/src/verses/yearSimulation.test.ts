import { beforeAll, describe, expect, it } from "vitest";

import { createSelectionContext, library, TODAY } from "../../test/builders";
import { shiftDate } from "../dates/localDate";
import { applyStepCount } from "../days/dayRecord";
import { getUnsealedVerses, unsealPassedMilestones } from "../days/milestones";
import { applyMoodCheckIn } from "../days/moodCheckIn";
import { createDay } from "../days/verseAssignment";
import { EMPTY_HISTORY_SUMMARY, extendSummary } from "../history/historySummary";
import { MOODS } from "./verse";

/** Returns the verses that a Plus user unseals in 365 days, checking in with `mood` and meeting the goal on each. */
function simulateYear(mood) {
  const baseContext = createSelectionContext();
  const unsealings = [];
  let summary = EMPTY_HISTORY_SUMMARY;
  for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
    const context = { ...baseContext, shownVerses: summary.unsealedVerses };
    let day = createDay(shiftDate(TODAY, dayIndex), 8000, context);
    if (mood !== null) day = applyMoodCheckIn(day, { mood, note: "" }, context);
    day = unsealPassedMilestones(applyStepCount(day, 8000), { tier: "plus", nowMs: 0, autoplayPending: false });
    summary = extendSummary(summary, [day], shiftDate(day.date, 1));
    unsealings.push(...getUnsealedVerses(day).map(({ verseId }) => ({ verseId, dayIndex })));
  }
  return unsealings;
}

function listRepeats(unsealings) {
  const lastDayIndexes = new Map();
  return unsealings.filter(({ verseId, dayIndex }) => {
    const elapsedDays = dayIndex - (lastDayIndexes.get(verseId) ?? -Infinity);
    lastDayIndexes.set(verseId, dayIndex);
    return elapsedDays <= 60;
  });
}

describe.each([...MOODS, null])("365 days on Plus with the mood %s", (mood) => {
  let unsealings;
  beforeAll(() => {
    unsealings = simulateYear(mood);
  });

  it("unseals 1,460 verses of the mood's pool", () => {
    const isInPool = ({ verseId }) => library.getVerse(verseId).moods.some((tag) => mood === null || tag === mood);

    expect(unsealings.filter(isInPool)).toHaveLength(1460);
  });

  it("repeats no verse within 60 days", () => {
    expect(listRepeats(unsealings)).toEqual([]);
  });
});
