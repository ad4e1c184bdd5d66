import type { AudioSession, InterruptionCause } from "../../src/services/audioSession";
import type { Clock } from "../../src/services/clock";
import type { DeviceStore } from "./deviceState";
import { createEmitter } from "./emitter";
import type { EventLog } from "./eventLog";

const CHIME_DURATION_MS = 1_000;

export interface FakeAudioSession extends AudioSession {
  emitInterruption(cause: InterruptionCause): void;
  isDucking(): boolean;
  hasBackgroundSession(): boolean;
}

export function createFakeAudioSession(device: DeviceStore, log: EventLog, clock: Clock): FakeAudioSession {
  const interruptions = createEmitter<InterruptionCause>();
  let isDucking = false;
  let hasBackgroundSession = false;

  return {
    getOutputVolume: async () => (device.getState().speechMode === "muted" ? 0 : 0.7),
    async duckOtherAudio() {
      isDucking = true;
      log.addEvent("audioDuck");
    },
    async restoreOtherAudio() {
      isDucking = false;
      log.addEvent("audioRestore");
    },
    async startBackgroundSession() {
      hasBackgroundSession = true;
    },
    async stopBackgroundSession() {
      hasBackgroundSession = false;
    },
    playChime() {
      log.addEvent("chime");
      return new Promise((resolve) => clock.startTimer(CHIME_DURATION_MS, resolve));
    },
    stopChime() {},
    addInterruptionListener: interruptions.addListener,
    emitInterruption: interruptions.emit,
    isDucking: () => isDucking,
    hasBackgroundSession: () => hasBackgroundSession,
  };
}
