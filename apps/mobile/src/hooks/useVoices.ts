import { useEffect, useState } from "react";

import { useRuntime } from "../providers/RuntimeProvider";
import type { Voice } from "../services/speechEngine";
import { useAppStore } from "./useAppStore";

/** Returns null while loading. It loads again in the foreground, since the user may have installed a voice. */
export function useVoices(): Voice[] | null {
  const { playback } = useRuntime();
  const isInForeground = useAppStore("status", (state) => state.isInForeground);
  const [voices, setVoices] = useState<Voice[] | null>(null);

  useEffect(() => {
    if (isInForeground) void playback.listVoices().then(setVoices);
  }, [isInForeground, playback]);

  return voices;
}
