import type { AudioSession } from "../../services/audioSession";
import type { Clock } from "../../services/clock";
import { createSoundPlayer } from "./soundPlayer";

/** The chime lasts 1.2 s and has decayed by 20 dB at this offset, so speech starts over its tail. */
const SPEECH_OFFSET_MS = 850;

export function createChime(clock: Clock): Pick<AudioSession, "playChime" | "stopChime"> {
  const player = createSoundPlayer(require("../../../assets/sounds/chime.wav"), { isLooping: false });
  let resolveEarly: (() => void) | undefined;

  function stopChime(): void {
    resolveEarly?.();
    player.release();
  }

  function playChime(): Promise<void> {
    return new Promise((resolve) => {
      stopChime();
      player.play();
      const cancelTimer = clock.startTimer(SPEECH_OFFSET_MS, resolve);
      resolveEarly = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  return { playChime, stopChime };
}
