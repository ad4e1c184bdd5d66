import type { Settings } from "@lampway/core";

import { useRuntime } from "../providers/RuntimeProvider";
import { useShowToast } from "./useShowToast";

type SpeechPreferences = Partial<Pick<Settings, "voiceId" | "speechRate">>;

/** Returns a function that saves a voice or a rate, and reads a sample with it. */
export function useSaveSpeechPreferences(): (preferences: SpeechPreferences) => Promise<void> {
  const { playback, settings } = useRuntime();
  const showToast = useShowToast();

  return async (preferences) => {
    await settings.savePreferences(preferences);
    const outcome = await playback.playSample();
    if (outcome === "muted") showToast("Turn your volume up to hear the sample.");
    if (outcome === "failed") showToast("The sample couldn’t be read aloud.");
  };
}
