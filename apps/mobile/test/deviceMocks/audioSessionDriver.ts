import { createAudioSession } from "../../src/platform/audio/audioSession";
import { createClock } from "../../src/platform/clock";
import type { PlaybackTrigger } from "../../src/services/audioSession";
import { resetPhone, waitUntilSettled } from "./phone";

/** Creates the real audio session on a new mock phone. Each call advances the fake timers until it settles. */
export function createAudioSessionDriver() {
  resetPhone();
  const loggedOperations: string[] = [];
  const session = createAudioSession(createClock(), { logError: (operation) => void loggedOperations.push(operation) });
  return {
    ...session,
    loggedOperations,
    getOutputVolume: () => waitUntilSettled(session.getOutputVolume()),
    duckOtherAudio: (trigger: PlaybackTrigger) => waitUntilSettled(session.duckOtherAudio(trigger)),
    restoreOtherAudio: () => waitUntilSettled(session.restoreOtherAudio()),
    startBackgroundSession: () => waitUntilSettled(session.startBackgroundSession()),
    stopBackgroundSession: () => waitUntilSettled(session.stopBackgroundSession()),
    playChime: () => waitUntilSettled(session.playChime()),
  };
}
