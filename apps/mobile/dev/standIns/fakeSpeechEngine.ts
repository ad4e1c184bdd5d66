import type { CancelTimer, Clock } from "../../src/services/clock";
import type { SpeechEngine, Utterance } from "../../src/services/speechEngine";
import type { DeviceStore } from "./deviceState";
import type { EventLog } from "./eventLog";

/** An engine with no sound, whose utterances complete on a timer. Like a real one, it reports `onDone` when stopped. */
export function createSilentSpeechEngine(
  device: DeviceStore,
  clock: Clock,
  getDurationMs: (utterance: Utterance) => number,
): SpeechEngine {
  const activeUtterances = new Map<Utterance, CancelTimer>();

  function finishUtterance(utterance: Utterance): void {
    activeUtterances.get(utterance)?.();
    activeUtterances.delete(utterance);
    utterance.onDone();
  }

  return {
    getVoices: async () => device.getState().voices,
    speak(utterance) {
      const cancelTimer = clock.startTimer(getDurationMs(utterance), () => finishUtterance(utterance));
      activeUtterances.set(utterance, cancelTimer);
      utterance.onStart();
    },
    stop: async () => [...activeUtterances.keys()].forEach(finishUtterance),
  };
}

/** Adds the speech modes and event logging to `engine`. */
export function createFakeSpeechEngine(device: DeviceStore, log: EventLog, engine: SpeechEngine): SpeechEngine {
  const audibleUtterances = new Set<Utterance>();

  function logSpeechEnd(utterance: Utterance): void {
    if (audibleUtterances.delete(utterance)) log.addEvent("speechEnd", utterance.text);
  }

  return {
    getVoices: () => engine.getVoices(),
    speak(utterance) {
      const { speechMode } = device.getState();
      if (speechMode === "timeout") return;
      if (speechMode === "fail") return utterance.onError(new Error('speechMode is "fail"'));
      engine.speak({
        ...utterance,
        onStart() {
          audibleUtterances.add(utterance);
          log.addEvent("speechStart", utterance.text);
          utterance.onStart();
        },
        onDone() {
          logSpeechEnd(utterance);
          utterance.onDone();
        },
      });
    },
    async stop() {
      await engine.stop();
      audibleUtterances.forEach(logSpeechEnd);
    },
  };
}
