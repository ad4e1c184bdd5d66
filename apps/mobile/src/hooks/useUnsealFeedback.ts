import { getUnsealedVerses } from "@lampway/core";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { useRuntime } from "../providers/RuntimeProvider";
import { useToday } from "./useToday";

/** Marks an unseal and a met goal with a haptic and a screen reader announcement, on whichever screen is open. */
export function useUnsealFeedback(): void {
  const { haptics } = useRuntime().services;
  const progress = useToday((today) => ({
    date: today.date,
    goalMet: today.goalMet,
    unsealedCount: getUnsealedVerses(today).length,
  }));
  const previousProgressRef = useRef(progress);

  useEffect(() => {
    const previousProgress = previousProgressRef.current;
    previousProgressRef.current = progress;
    if (progress.date !== previousProgress.date) return;

    const messages: string[] = [];
    if (progress.goalMet && !previousProgress.goalMet) messages.push("Goal reached.");
    if (progress.unsealedCount > previousProgress.unsealedCount) messages.push("A verse is unsealed.");
    if (messages.length === 0) return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(messages.join(" "));
  }, [progress, haptics]);
}
