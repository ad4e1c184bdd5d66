import type { LocalDate } from "../dates/localDate";
import { upsertRecord, type MonthlyRecords } from "../records/monthlyRecords";
import type { Mood } from "../verses/verse";

export const KEEP_SOURCES = ["reveal", "deck", "walk"] as const;

export type KeepSource = (typeof KEEP_SOURCES)[number];

export interface KeptVerse {
  id: string;
  verseId: string;
  /** The day on which the verse unsealed. */
  date: LocalDate;
  /** That day's mood. */
  mood: Mood | null;
  source: KeepSource;
  keptAt: string;
}

export function findKeptVerse(keptByMonth: MonthlyRecords<KeptVerse>, verseId: string): KeptVerse | undefined {
  return Object.values(keptByMonth)
    .flat()
    .find((keptVerse) => keptVerse.verseId === verseId);
}

/** A verse is kept once. Keeping it again changes nothing, except that a walk becomes its source. */
export function addKeptVerse(keptByMonth: MonthlyRecords<KeptVerse>, keptVerse: KeptVerse): MonthlyRecords<KeptVerse> {
  const existingVerse = findKeptVerse(keptByMonth, keptVerse.verseId);
  if (existingVerse === undefined) return upsertRecord(keptByMonth, keptVerse, "verseId");
  if (keptVerse.source !== "walk") return keptByMonth;
  return upsertRecord(keptByMonth, { ...existingVerse, source: "walk" }, "verseId");
}
