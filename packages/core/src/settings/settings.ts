import type { LocalDate } from "../dates/localDate";
import type { TimeOfDay } from "../dates/timeOfDay";
import { DEFAULT_GOAL_STEPS, type GoalSchedule } from "../days/goal";
import type { Translation } from "../verses/verse";

export const MIN_SPEECH_RATE = 0.8;
export const MAX_SPEECH_RATE = 1.2;
export const SILENCE_DURATIONS_SEC = [15, 30, 60] as const;

type SilenceSec = (typeof SILENCE_DURATIONS_SEC)[number];

export interface Settings extends GoalSchedule {
  /** Null selects the device's default English voice. */
  voiceId: string | null;
  speechRate: number;
  silenceSec: SilenceSec;
  reminderTime: TimeOfDay | null;
  translation: Translation;
  onboarded: boolean;
  /** The earliest date for which step history is read. */
  onboardedDate: LocalDate | null;
}

export const DEFAULT_SETTINGS: Settings = {
  goalSteps: DEFAULT_GOAL_STEPS,
  previousGoals: [],
  voiceId: null,
  speechRate: 1,
  silenceSec: 30,
  reminderTime: null,
  translation: "web",
  onboarded: false,
  onboardedDate: null,
};
