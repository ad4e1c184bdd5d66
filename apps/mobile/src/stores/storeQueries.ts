import { isRunningPhase, type SelectionContext, type Tier, type VerseLibrary, type Walk } from "@lampway/core";

import type { RandomSource } from "../services/services";
import { getVerseLibrary } from "../storage/verseLibraries";
import type { Stores } from "./stores";

export function getCurrentLibrary(stores: Stores): VerseLibrary {
  return getVerseLibrary(stores.settings.getState().translation);
}

export function getSelectionContext(stores: Stores, random: RandomSource): SelectionContext {
  return {
    verses: getCurrentLibrary(stores).verses,
    shownVerses: stores.days.getState().pastSummary.unsealedVerses,
    getRandomFraction: random.getFraction,
  };
}

export function selectIsWalkRunning({ activeWalk }: { activeWalk: Walk | null }): boolean {
  return activeWalk !== null && isRunningPhase(activeWalk.phase);
}

/** The tier that milestones follow: a walk that started on Plus may finish after Plus expires. */
export function getMilestoneTier(tier: Tier, isWalkRunning: boolean): Tier {
  return isWalkRunning ? "plus" : tier;
}
