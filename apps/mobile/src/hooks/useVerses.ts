import {
  findKeptVerse,
  getUnsealedVerses,
  listRecords,
  prependUnsealedVerses,
  type KeptVerse,
  type UnsealedVerse,
  type VerseLibrary,
} from "@lampway/core";
import { useMemo } from "react";

import { getVerseLibrary } from "../storage/verseLibraries";
import { useAppStore } from "./useAppStore";
import { useToday } from "./useToday";

export function useVerseLibrary(): VerseLibrary {
  return getVerseLibrary(useAppStore("settings", (settings) => settings.translation));
}

/** Returns the latest unsealing of every verse, newest first. */
export function useUnsealedVerses(): UnsealedVerse[] {
  const pastVerses = useAppStore("days", (state) => state.pastSummary.unsealedVerses);
  const today = useToday(({ date, mood, milestones }) => ({ date, mood, milestones }));
  return useMemo(() => prependUnsealedVerses(pastVerses, getUnsealedVerses(today)), [pastVerses, today]);
}

/** Returns the kept verses, newest date first. */
export function useKeptVerses(): KeptVerse[] {
  const keptByMonth = useAppStore("kept", (state) => state.keptByMonth);
  return useMemo(() => listRecords(keptByMonth).reverse(), [keptByMonth]);
}

export function useKeptVerse(verseId: string): KeptVerse | undefined {
  return useAppStore("kept", (state) => findKeptVerse(state.keptByMonth, verseId));
}
