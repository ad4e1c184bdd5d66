import type { LocalDate } from "../dates/localDate";
import { selectVerseId, type SelectionContext } from "../verses/selectVerse";
import { MILESTONE_INDEXES, type DayRecord, type MilestoneIndex, type MilestoneRecord } from "./dayRecord";

export function createSealedMilestone(index: MilestoneIndex, verseId: string): MilestoneRecord {
  return { index, verseId, unsealedAt: null, spoken: false, autoplayPending: false };
}

/** Gives every milestone that is not unsealed a new verse, distinct from each verse that the day held. */
export function assignSealedVerses(day: DayRecord, context: SelectionContext): DayRecord {
  const excludedIds = day.milestones.map((record) => record.verseId);
  const milestones = MILESTONE_INDEXES.map((index) => {
    const unsealedRecord = day.milestones.find((record) => record.index === index && record.unsealedAt !== null);
    if (unsealedRecord !== undefined) return unsealedRecord;
    const verseId = selectVerseId({ date: day.date, mood: day.mood, excludedIds }, context);
    excludedIds.push(verseId);
    return createSealedMilestone(index, verseId);
  });
  return { ...day, milestones };
}

export function createDay(date: LocalDate, goalSteps: number, context: SelectionContext): DayRecord {
  const day = { date, goalSteps, steps: 0, mood: null, moodNote: null, goalMet: false, milestones: [] };
  return assignSealedVerses(day, context);
}
