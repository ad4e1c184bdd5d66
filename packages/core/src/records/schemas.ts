import { z } from "zod/v3";

import { MILESTONE_INDEXES, type DayRecord } from "../days/dayRecord";
import { isValidGoal } from "../days/goal";
import type { MilestoneKey } from "../days/milestones";
import { getNoteLength, MAX_NOTE_LENGTH } from "../days/moodCheckIn";
import type { Entitlement } from "../entitlement/entitlement";
import type { HistorySummary } from "../history/historySummary";
import { KEEP_SOURCES, type KeptVerse } from "../kept/keptVerse";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE, SILENCE_DURATIONS_SEC, type Settings } from "../settings/settings";
import { isValidStepCount } from "../steps/stepCount";
import { MOODS, TRANSLATIONS } from "../verses/verse";
import type { VerseLibrary } from "../verses/verseLibrary";
import type { WalkSession } from "../walk/walkSession";

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

export const UNKNOWN_VERSE_MESSAGE = "verseId is not in the verse library";

function createNumberEnumSchema<T extends number>(values: readonly T[]): Schema<T> {
  const members: Record<`value${number}`, T> = Object.fromEntries(values.map((value) => [`value${value}`, value]));
  return z.nativeEnum(members);
}

const date = z.string().date();
// `datetime()` compiles this pattern again for every value, which slows a launch that reads many kept verses.
const timestamp = z.string().regex(z.datetimeRegex({ offset: true }));
const count = z.number().int().nonnegative();
const goalSteps = z.number().refine(isValidGoal);
const mood = z.enum(MOODS).nullable();
const index = createNumberEnumSchema(MILESTONE_INDEXES);

const milestoneKeyTextSchema = z.object({ date, index: z.string().transform(Number).pipe(index) });

/** Parses the parts of a link or a notification id. Returns null when they name no milestone. */
export function parseMilestoneKey(parts: { date?: unknown; index?: unknown }): MilestoneKey | null {
  return milestoneKeyTextSchema.safeParse(parts).data ?? null;
}

export const settingsSchema = z.object({
  goalSteps,
  previousGoals: z.array(z.object({ lastDate: date, goalSteps })),
  voiceId: z.string().nullable(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  silenceSec: createNumberEnumSchema(SILENCE_DURATIONS_SEC),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  translation: z.enum(TRANSLATIONS),
  onboarded: z.boolean(),
  onboardedDate: date.nullable(),
}) satisfies Schema<Settings>;

export const entitlementSchema: Schema<Entitlement> = z.object({
  tier: z.enum(["free", "plus"]),
  productId: z.string().nullable(),
  expiresAt: timestamp.nullable(),
  lifetime: z.boolean(),
  lastCheckedAt: timestamp,
});

export interface RecordSchemas {
  day: Schema<DayRecord>;
  keptVerse: Schema<KeptVerse>;
  walk: Schema<WalkSession>;
  historySummary: Schema<HistorySummary>;
}

/** The schemas of the records that hold verse ids. Storage and backup files share them. */
export function createRecordSchemas(library: VerseLibrary): RecordSchemas {
  const verseId = z.string().refine(library.hasVerse, UNKNOWN_VERSE_MESSAGE);
  const milestone = z.object({
    index,
    verseId,
    unsealedAt: timestamp.nullable(),
    spoken: z.boolean(),
    autoplayPending: z.boolean(),
  });

  return {
    day: z.object({
      date,
      goalSteps,
      steps: z.number().refine(isValidStepCount),
      mood,
      moodNote: z
        .string()
        .refine((note) => getNoteLength(note) <= MAX_NOTE_LENGTH)
        .transform((note) => (note.trim() === "" ? null : note))
        .nullable(),
      goalMet: z.boolean(),
      milestones: z
        .array(milestone)
        .length(MILESTONE_INDEXES.length)
        .refine((records) => records.every((record, position) => record.index === MILESTONE_INDEXES[position])),
    }),
    keptVerse: z.object({ id: z.string(), verseId, date, mood, source: z.enum(KEEP_SOURCES), keptAt: timestamp }),
    walk: z.object({
      id: z.string(),
      date,
      startedAt: timestamp,
      endedAt: timestamp.nullable(),
      checkpointAt: timestamp,
      durationMs: z.number().nonnegative(),
      startSteps: count,
      sessionSteps: count,
      playedMilestones: z.array(z.object({ date, index })),
      keptVerseId: verseId.nullable(),
    }),
    historySummary: z.object({
      endDate: date,
      streakTally: z.object({ lastGoalMetDate: date.nullable(), latestLength: count, bestLength: count }),
      unsealedCount: count,
      unsealedVerses: z.array(z.object({ date, index, verseId, mood })),
    }),
  };
}
