import {
  createSealedMilestone,
  createVerseLibrary,
  MILESTONE_INDEXES,
  PRODUCT_IDS,
  type DayRecord,
  type Entitlement,
  type KeptVerse,
  type Mood,
  type SelectionContext,
  type Verse,
  type WalkSession,
} from "../src";
import worldEnglishBible from "../src/verses/data/world-english-bible.json";

export const TODAY = "2027-01-09";
export const VERSE_IDS = ["psalm-94-19", "matthew-11-28", "john-14-27", "psalm-119-105"] as const;
export const library = createVerseLibrary(worldEnglishBible as Verse[]);

/** A linear congruential generator, so that a failing test reproduces. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createVerses(verseIds: readonly string[], moods: Mood[]): Verse[] {
  return verseIds.map((id) => ({ id, book: "Sample", chapter: 1, verse: "1", text: `Sample text ${id}.`, moods }));
}

export function createSelectionContext(overrides: Partial<SelectionContext> = {}): SelectionContext {
  return { verses: library.verses, shownVerses: [], getRandomFraction: createSeededRandom(1), ...overrides };
}

interface DayOverrides extends Partial<DayRecord> {
  unsealedCount?: number;
  verseIds?: readonly string[];
}

export function createDayRecord(options: DayOverrides = {}): DayRecord {
  const { date = TODAY, steps = 0, goalSteps = 8000, unsealedCount = 0, verseIds = VERSE_IDS, ...overrides } = options;
  const milestones = MILESTONE_INDEXES.map((index) => ({
    ...createSealedMilestone(index, verseIds[index - 1]!),
    unsealedAt: index <= unsealedCount ? `${date}T1${index}:00:00.000Z` : null,
  }));
  return { date, goalSteps, steps, mood: null, moodNote: null, goalMet: steps >= goalSteps, milestones, ...overrides };
}

export function createKeptVerse(overrides: Partial<KeptVerse> = {}): KeptVerse {
  const { verseId = VERSE_IDS[0], date = TODAY } = overrides;
  const keptAt = `${date}T15:00:00.000Z`;
  return { id: `kept-${verseId}`, verseId, date, mood: null, source: "reveal", keptAt, ...overrides };
}

export function createWalkSession(overrides: Partial<WalkSession> = {}): WalkSession {
  const { date = TODAY } = overrides;
  return {
    id: `walk-${date}`,
    date,
    startedAt: `${date}T13:00:00.000Z`,
    endedAt: `${date}T13:30:00.000Z`,
    checkpointAt: `${date}T13:30:00.000Z`,
    durationMs: 1_800_000,
    startSteps: 0,
    sessionSteps: 3000,
    playedMilestones: [],
    keptVerseId: null,
    ...overrides,
  };
}

export function createPlusEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    tier: "plus",
    productId: PRODUCT_IDS.annual,
    expiresAt: "2028-01-01T00:00:00.000Z",
    lifetime: false,
    lastCheckedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}
