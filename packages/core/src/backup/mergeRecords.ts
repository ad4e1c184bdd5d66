import type { LocalDate } from "../dates/localDate";
import { applyStepCount, type DayRecord, type MilestoneRecord } from "../days/dayRecord";
import { clearAutoplayPending, isMilestoneLocked } from "../days/milestones";
import { assignSealedVerses, createSealedMilestone } from "../days/verseAssignment";
import type { Tier } from "../entitlement/entitlement";
import type { SelectionContext } from "../verses/selectVerse";
import { closeWalkSession } from "../walk/walkSession";
import type { UserRecords } from "./backupFile";

export interface MergeContext extends SelectionContext {
  todayDate: LocalDate;
  tier: Tier;
}

/** Seals again, with other verses, the milestones of today and later days that the tier locks. */
function resealLockedMilestones(day: DayRecord, context: MergeContext): DayRecord {
  const isForbidden = (record: MilestoneRecord): boolean =>
    record.unsealedAt !== null && isMilestoneLocked(record.index, context.tier);
  if (day.date < context.todayDate || !day.milestones.some(isForbidden)) return day;

  const milestones = day.milestones.map((record) =>
    isForbidden(record) ? createSealedMilestone(record.index, record.verseId) : record,
  );
  return assignSealedVerses({ ...day, milestones }, context);
}

function hasRepeatedSealedVerse({ milestones }: DayRecord): boolean {
  return milestones.some(
    (record) =>
      record.unsealedAt === null && milestones.some((other) => other !== record && other.verseId === record.verseId),
  );
}

function mergeDay(localDay: DayRecord, importedDay: DayRecord, context: MergeContext): DayRecord {
  const countedDay = applyStepCount(localDay, importedDay.steps);
  const mergedDay: DayRecord = {
    ...countedDay,
    goalMet: countedDay.goalMet || importedDay.goalMet,
    mood: localDay.mood ?? importedDay.mood,
    moodNote: localDay.moodNote ?? importedDay.moodNote,
    milestones: localDay.milestones.map((localRecord, position) => {
      const importedRecord = importedDay.milestones[position];
      return localRecord.unsealedAt === null && importedRecord?.unsealedAt ? importedRecord : localRecord;
    }),
  };
  const hasStaleVerses = mergedDay.mood !== localDay.mood || hasRepeatedSealedVerse(mergedDay);
  return hasStaleVerses ? assignSealedVerses(mergedDay, context) : mergedDay;
}

function mergeByKey<T>(
  localRecords: readonly T[],
  importedRecords: readonly T[],
  keyField: keyof T,
  resolveConflict: (localRecord: T, importedRecord: T) => T = (localRecord) => localRecord,
): T[] {
  const recordsByKey = new Map(localRecords.map((record) => [record[keyField], record]));
  for (const importedRecord of importedRecords) {
    const key = importedRecord[keyField];
    const localRecord = recordsByKey.get(key);
    recordsByKey.set(key, localRecord === undefined ? importedRecord : resolveConflict(localRecord, importedRecord));
  }
  return [...recordsByKey.values()];
}

/** Idempotent, and loses nothing in `local`. */
export function mergeRecords(local: UserRecords, imported: UserRecords, context: MergeContext): UserRecords {
  const importedDays = imported.days.map((day) => resealLockedMilestones(clearAutoplayPending(day), context));
  return {
    days: mergeByKey(local.days, importedDays, "date", (localDay, importedDay) =>
      mergeDay(localDay, importedDay, context),
    ),
    keptVerses: mergeByKey(local.keptVerses, imported.keptVerses, "verseId"),
    walks: mergeByKey(local.walks, imported.walks.map(closeWalkSession), "id"),
  };
}
