import type { MilestoneIndex, Mood, Plan, Translation } from "@lampway/core";

export const MOOD_LABELS: Record<Mood, string> = {
  anxious: "Anxious",
  weary: "Weary",
  grateful: "Grateful",
  joyful: "Joyful",
  lonely: "Lonely",
  hopeful: "Hopeful",
  grieving: "Grieving",
  restless: "Restless",
};

export const SEAL_LABELS: Record<MilestoneIndex, string> = {
  1: "First seal",
  2: "Second seal",
  3: "Third seal",
  4: "Fourth seal",
};

export const PLUS_PLAN_LABELS: Record<Plan, string> = { annual: "Annual", monthly: "Monthly", lifetime: "Lifetime" };

export const TRANSLATION_LABELS: Record<Translation, { fullName: string; shortName: string }> = {
  web: { fullName: "World English Bible", shortName: "World English" },
  kjv: { fullName: "King James Version", shortName: "King James" },
};

/** Returns "Yesterday · Hopeful", or `text` alone when there is no mood. */
export function appendMood(text: string, mood: Mood | null): string {
  return mood === null ? text : `${text} · ${MOOD_LABELS[mood]}`;
}

export function formatSpeechRate(speechRate: number): string {
  return `${speechRate.toFixed(1)}×`;
}

export const DEFAULT_VOICE_LABEL = "Phone default";
