import type { Unsubscribe } from "./subscription";

/** Why a verse is read. On iOS an "automatic" reading mixes instead of ducking, so that it obeys the silent switch. */
export type PlaybackTrigger = "tap" | "automatic" | "walk";

export type InterruptionCause = "interruption" | "headphonesRemoved";

/** The caller serializes the four calls that change the session, and never repeats one before its opposite. */
export interface AudioSession {
  /** Returns the media volume, from 0 to 1. */
  getOutputVolume(): Promise<number>;
  duckOtherAudio(trigger: PlaybackTrigger): Promise<void>;
  restoreOtherAudio(): Promise<void>;
  /** Keeps the process, its timers and its audio running with the screen locked. Call it in the foreground. */
  startBackgroundSession(): Promise<void>;
  stopBackgroundSession(): Promise<void>;
  /** Resolves when speech may start, at most one second later. */
  playChime(): Promise<void>;
  stopChime(): void;
  addInterruptionListener(listener: (cause: InterruptionCause) => void): Unsubscribe;
}
