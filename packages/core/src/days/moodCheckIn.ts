import type { SelectionContext } from "../verses/selectVerse";
import type { Mood } from "../verses/verse";
import type { DayRecord } from "./dayRecord";
import { assignSealedVerses } from "./verseAssignment";

/** Counted in code points, so an emoji outside the Basic Multilingual Plane counts once. */
export const MAX_NOTE_LENGTH = 140;

export interface MoodCheckIn {
  mood: Mood;
  note: string;
}

export function getNoteLength(note: string): number {
  return Array.from(note).length;
}

export function truncateNote(note: string): string {
  return Array.from(note).slice(0, MAX_NOTE_LENGTH).join("");
}

/** A new mood replaces the verses that are not unsealed. The same mood changes only the note. */
export function applyMoodCheckIn(day: DayRecord, { mood, note }: MoodCheckIn, context: SelectionContext): DayRecord {
  const trimmedNote = note.trim();
  const noteLength = getNoteLength(trimmedNote);
  if (noteLength > MAX_NOTE_LENGTH) {
    throw new RangeError(`note must have at most ${MAX_NOTE_LENGTH} code points, received ${noteLength}`);
  }
  const updatedDay = { ...day, mood, moodNote: trimmedNote === "" ? null : trimmedNote };
  return mood === day.mood ? updatedDay : assignSealedVerses(updatedDay, context);
}
