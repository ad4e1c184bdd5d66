import { formatTimestamp, type LocalDate } from "../dates/localDate";
import type { Tier } from "../entitlement/entitlement";
import type { Mood } from "../verses/verse";
import { MILESTONE_INDEXES, type DayRecord, type MilestoneIndex, type MilestoneRecord } from "./dayRecord";

export const FREE_MILESTONE_COUNT = 2;

export type MilestoneState = "sealed" | "unsealed" | "locked";

export interface MilestoneKey {
  date: LocalDate;
  index: MilestoneIndex;
}

/** Holds no verse id, so a screen that draws seals cannot leak a verse. */
export interface Milestone extends MilestoneKey {
  thresholdSteps: number;
  state: MilestoneState;
}

/** The only form in which a milestone's verse reaches a screen, speech or a widget. */
export interface UnsealedVerse extends MilestoneKey {
  verseId: string;
  /** The mood of the day on which it unsealed. */
  mood: Mood | null;
}

export function getThresholdSteps(goalSteps: number, index: MilestoneIndex): number {
  return Math.ceil((goalSteps * index) / MILESTONE_INDEXES.length);
}

export function isMilestoneLocked(index: MilestoneIndex, tier: Tier): boolean {
  return tier === "free" && index > FREE_MILESTONE_COUNT;
}

export function isSameMilestone(first: MilestoneKey, second: MilestoneKey): boolean {
  return first.date === second.date && first.index === second.index;
}

function getMilestoneState(record: MilestoneRecord, tier: Tier): MilestoneState {
  if (record.unsealedAt !== null) return "unsealed";
  return isMilestoneLocked(record.index, tier) ? "locked" : "sealed";
}

export function getMilestones(day: Pick<DayRecord, "date" | "goalSteps" | "milestones">, tier: Tier): Milestone[] {
  return day.milestones.map((record) => ({
    date: day.date,
    index: record.index,
    thresholdSteps: getThresholdSteps(day.goalSteps, record.index),
    state: getMilestoneState(record, tier),
  }));
}

/** Returns the day's unsealed verses in index order. */
export function getUnsealedVerses(day: Pick<DayRecord, "date" | "mood" | "milestones">): UnsealedVerse[] {
  return day.milestones
    .filter((record) => record.unsealedAt !== null)
    .map(({ index, verseId }) => ({ date: day.date, index, verseId, mood: day.mood }));
}

export function getAutoplayPendingVerses(day: DayRecord): UnsealedVerse[] {
  return getUnsealedVerses({ ...day, milestones: day.milestones.filter((record) => record.autoplayPending) });
}

/** Returns `day` itself when no milestone matches. */
function updateMilestones(
  day: DayRecord,
  isMatch: (record: MilestoneRecord) => boolean,
  changes: Partial<MilestoneRecord>,
): DayRecord {
  if (!day.milestones.some(isMatch)) return day;
  return { ...day, milestones: day.milestones.map((record) => (isMatch(record) ? { ...record, ...changes } : record)) };
}

interface UnsealOptions {
  tier: Tier;
  nowMs: number;
  autoplayPending: boolean;
}

export function unsealPassedMilestones(day: DayRecord, { tier, nowMs, autoplayPending }: UnsealOptions): DayRecord {
  const isPassed = (record: MilestoneRecord): boolean =>
    getMilestoneState(record, tier) === "sealed" && day.steps >= getThresholdSteps(day.goalSteps, record.index);
  return updateMilestones(day, isPassed, { unsealedAt: formatTimestamp(nowMs), autoplayPending });
}

export function clearAutoplayPending(day: DayRecord): DayRecord {
  return updateMilestones(day, (record) => record.autoplayPending, { autoplayPending: false });
}

export function markSpoken(day: DayRecord, verseId: string): DayRecord {
  const isUnspoken = (record: MilestoneRecord): boolean =>
    record.verseId === verseId && record.unsealedAt !== null && !record.spoken;
  return updateMilestones(day, isUnspoken, { spoken: true });
}
