import type { AudioMode } from "expo-audio";

// `setAudioModeAsync` resets every omitted field, so each mode is complete.

/** Mixes with other audio and obeys the iOS silent switch. */
export const AMBIENT_MODE: AudioMode = {
  interruptionMode: "mixWithOthers",
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export const BACKGROUND_MODE: AudioMode = { ...AMBIENT_MODE, playsInSilentMode: true, shouldPlayInBackground: true };

export const DUCKING_MODE: AudioMode = { ...BACKGROUND_MODE, interruptionMode: "duckOthers" };
