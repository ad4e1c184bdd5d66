import type { PlaybackTrigger } from "../../services/audioSession";
import type { Services } from "../../services/services";
import { rejectOnTimeout } from "../async/timeout";
import type { AudioController } from "./audioController";
import { speakText, type SpeechOutcome, type SpeechRequest } from "./speakText";

/** Shorter than the chime, during which the voices are listed. A slow volume query delays the chime by this much. */
const QUERY_TIMEOUT_MS = 800;
const CHIME_TIMEOUT_MS = 1_200;

export interface Reading extends SpeechRequest {
  trigger: PlaybackTrigger;
  onChimeStart(): void;
}

export type ReadingOutcome = SpeechOutcome | "muted";

/** A saved voice can have been uninstalled, or can come from another phone's backup. */
async function validateVoiceId(services: Services, voiceId: string | null): Promise<string | null> {
  if (voiceId === null) return null;
  try {
    const voices = await rejectOnTimeout(services.speechEngine.getVoices(), QUERY_TIMEOUT_MS, services.clock);
    return voices.some((voice) => voice.id === voiceId) ? voiceId : null;
  } catch (error) {
    services.logger.logError("speechEngine.getVoices", error);
    return voiceId;
  }
}

async function isMuted({ audioSession, clock, logger }: Services): Promise<boolean> {
  try {
    return (await rejectOnTimeout(audioSession.getOutputVolume(), QUERY_TIMEOUT_MS, clock)) === 0;
  } catch (error) {
    logger.logError("getOutputVolume", error);
    return false;
  }
}

/** A chime that fails does not cancel the verse. */
function playChime({ audioSession, clock, logger }: Services, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    signal.addEventListener("abort", () => {
      audioSession.stopChime();
      resolve();
    });
    void rejectOnTimeout(audioSession.playChime(), CHIME_TIMEOUT_MS, clock)
      .catch((error) => logger.logError("playChime", error))
      .then(resolve);
  });
}

/** Ducks other audio, chimes unless the user tapped, and speaks. It never rejects. The caller releases the audio. */
export async function playReading(
  services: Services,
  audio: AudioController,
  { trigger, onChimeStart, ...request }: Reading,
  signal: AbortSignal,
): Promise<ReadingOutcome> {
  try {
    const validVoiceId = validateVoiceId(services, request.voiceId);
    await audio.duckOtherAudio(trigger);
    // iOS can report a stale volume until the audio session is active.
    if (await isMuted(services)) return "muted";
    if (trigger !== "tap" && !signal.aborted) {
      const chime = playChime(services, signal);
      onChimeStart();
      await chime;
    }
    return await speakText(services, { ...request, voiceId: await validVoiceId }, signal);
  } catch (error) {
    services.logger.logError("playReading", error);
    return "failed";
  }
}
