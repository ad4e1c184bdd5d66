import type { WidgetDay, WidgetSnapshot } from "@lampway/core";

import { formatCount, formatNumber } from "../formatting/numbers";

export interface StepsWidgetText {
  /** Null before onboarding. */
  count: string | null;
  caption: string;
  accessibilityLabel: string;
}

export interface VerseWidgetText {
  heading: string;
  body: string;
  accessibilityLabel: string;
}

export function getStepsWidgetText(day: WidgetDay | null): StepsWidgetText {
  if (day === null) return { count: null, caption: "Open Lampway", accessibilityLabel: "Open Lampway" };

  const count = formatNumber(day.steps);
  const goal = formatNumber(day.goalSteps);
  const summary = `${count} of ${goal} steps.${day.goalMet ? " Goal met." : ""}`;
  if (day.streak === null) return { count, caption: `Goal ${goal}`, accessibilityLabel: summary };

  const caption = formatCount(day.streak, "day");
  return { count, caption, accessibilityLabel: `${summary} Streak: ${caption}.` };
}

export function getVerseWidgetText(snapshot: WidgetSnapshot | null): VerseWidgetText {
  const prompt = snapshot === null ? "Open Lampway to begin." : "Walk to unseal your first verse.";
  const heading = snapshot?.verse?.reference ?? "Latest verse";
  const body = snapshot?.verse?.excerpt ?? prompt;
  return { heading, body, accessibilityLabel: `${heading}. ${body}` };
}
