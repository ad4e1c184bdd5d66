import {
  applyMoodCheckIn,
  applyStepCount,
  assignSealedVerses,
  formatTimestamp,
  getUnsealedVerses,
  MOODS,
  parseLocalDate,
  shiftDate,
  unsealPassedMilestones,
  type DayRecord,
  type KeptVerse,
  type LocalDate,
  type SelectionContext,
  type Tier,
  type UnsealedVerse,
  type UserRecords,
  type WalkSession,
} from "@lampway/core";
import { addHours } from "date-fns/addHours";

import { getVerseLibrary } from "../../src/storage/verseLibraries";

export const SCENARIO_GOAL_STEPS = 8_000;

/** One day in each cycle is missed, which gives a current streak of 12 days. */
const STREAK_CYCLE_DAYS = 22;
const MISSED_DAY_OFFSET = 13;
const MAX_RECENT_VERSES = 240;
const NOTES = ["Long shift. Walked home anyway.", "Frost on the field this morning.", "Thinking of Dad today."];

interface HistoryOptions {
  todayDate: LocalDate;
  dayCount: number;
  tier: Tier;
  getRandomFraction: () => number;
}

function getTimeOnDateMs(date: LocalDate, hours: number): number {
  return addHours(parseLocalDate(date), hours).getTime();
}

function generateDay(date: LocalDate, isMissed: boolean, tier: Tier, context: SelectionContext): DayRecord {
  const getRandomIndex = (length: number): number => Math.floor(context.getRandomFraction() * length);
  // Indexes past the end of a list leave some days without a mood, and most without a note.
  const mood = MOODS[getRandomIndex(MOODS.length + 2)] ?? null;
  const note = NOTES[getRandomIndex(NOTES.length * 3)] ?? "";
  const steps = isMissed ? 2_000 + getRandomIndex(4_000) : SCENARIO_GOAL_STEPS + getRandomIndex(3_500);

  const emptyDay = { date, goalSteps: SCENARIO_GOAL_STEPS, steps: 0, mood, moodNote: null, goalMet: false };
  const day = applyStepCount(assignSealedVerses({ ...emptyDay, milestones: [] }, context), steps);
  const checkedInDay = mood === null ? day : applyMoodCheckIn(day, { mood, note }, context);
  return unsealPassedMilestones(checkedInDay, { tier, nowMs: getTimeOnDateMs(date, 17), autoplayPending: false });
}

function generateWalk(day: DayRecord): WalkSession {
  const endedAt = formatTimestamp(getTimeOnDateMs(day.date, 7.5));
  return {
    id: `walk-${day.date}`,
    date: day.date,
    startedAt: formatTimestamp(getTimeOnDateMs(day.date, 7)),
    endedAt,
    checkpointAt: endedAt,
    durationMs: 1_800_000,
    startSteps: 0,
    sessionSteps: Math.floor(day.steps / 3),
    playedMilestones: [{ date: day.date, index: 1 }],
    keptVerseId: null,
  };
}

function generateKeptVerse({ verseId, date, mood }: UnsealedVerse): KeptVerse {
  const keptAt = formatTimestamp(getTimeOnDateMs(date, 18));
  return { id: `kept-${verseId}`, verseId, date, mood, source: "reveal", keptAt };
}

/** Plays the `dayCount` days before `todayDate` through the core rules. */
export function generateHistory({ todayDate, dayCount, tier, getRandomFraction }: HistoryOptions): UserRecords {
  const days: DayRecord[] = [];
  const walks: WalkSession[] = [];
  const keptByVerseId = new Map<string, KeptVerse>();
  let shownVerses: UnsealedVerse[] = [];

  for (let dayOffset = dayCount; dayOffset >= 1; dayOffset -= 1) {
    const isMissed = dayOffset % STREAK_CYCLE_DAYS === MISSED_DAY_OFFSET;
    const context = { verses: getVerseLibrary("web").verses, shownVerses, getRandomFraction };
    const day = generateDay(shiftDate(todayDate, -dayOffset), isMissed, tier, context);
    days.push(day);
    shownVerses = [...getUnsealedVerses(day).reverse(), ...shownVerses].slice(0, MAX_RECENT_VERSES);

    const [latestVerse] = shownVerses;
    if (latestVerse && dayOffset % 2 === 0) keptByVerseId.set(latestVerse.verseId, generateKeptVerse(latestVerse));
    if (tier === "plus" && !isMissed && dayOffset % 3 === 1) walks.push(generateWalk(day));
  }
  return { days, walks, keptVerses: [...keptByVerseId.values()] };
}
