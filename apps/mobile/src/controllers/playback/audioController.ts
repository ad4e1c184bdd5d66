import type { PlaybackTrigger } from "../../services/audioSession";
import type { Services } from "../../services/services";
import { createSerialQueue } from "../async/serialQueue";
import { rejectOnTimeout } from "../async/timeout";

const SESSION_CALL_TIMEOUT_MS = 8_000;

type AudioOwner = "playback" | "walk";

/** Serializes changes of the audio session. Other audio is restored as soon as no owner retains it. */
export interface AudioController {
  retainAudio(owner: AudioOwner): void;
  releaseAudio(owner: AudioOwner): void;
  /** The caller must retain the audio first. Rejects when the device refuses, as it does during a call. */
  duckOtherAudio(trigger: PlaybackTrigger): Promise<void>;
  startBackgroundSession(): Promise<void>;
  /** Takes effect once other audio has been restored, which needs the process to be running. */
  stopBackgroundSession(): void;
}

export function createAudioController({ audioSession, clock, logger }: Services): AudioController {
  const enqueueTask = createSerialQueue();
  const owners = new Set<AudioOwner>();
  let duckedTrigger: PlaybackTrigger | null = null;
  let isBackgroundSessionActive = false;
  let isBackgroundSessionRequested = false;

  function waitForCall(call: Promise<void>): Promise<void> {
    return rejectOnTimeout(call, SESSION_CALL_TIMEOUT_MS, clock);
  }

  async function restoreOtherAudio(): Promise<void> {
    duckedTrigger = null;
    await waitForCall(audioSession.restoreOtherAudio()).catch((error) => logger.logError("restoreOtherAudio", error));
  }

  async function endBackgroundSession(): Promise<void> {
    isBackgroundSessionActive = false;
    await waitForCall(audioSession.stopBackgroundSession()).catch((error) =>
      logger.logError("stopBackgroundSession", error),
    );
  }

  async function releaseUnusedResources(): Promise<void> {
    if (owners.size > 0) return;
    if (duckedTrigger !== null) await restoreOtherAudio();
    if (isBackgroundSessionActive && !isBackgroundSessionRequested) await endBackgroundSession();
  }

  /** `call` can succeed after its timeout, when its owner has gone, so each success is followed by a release check. */
  function acquireResource(call: Promise<void>, onAcquired: () => void): Promise<void> {
    return waitForCall(
      call.then(() => {
        onAcquired();
        void enqueueTask(releaseUnusedResources);
      }),
    );
  }

  async function duckOtherAudio(trigger: PlaybackTrigger): Promise<void> {
    // An automatic reading's session obeys the iPhone's silent switch, so a tap or a walk cannot reuse it.
    if (duckedTrigger === "automatic" && trigger !== "automatic") await restoreOtherAudio();
    if (duckedTrigger !== null) return;
    try {
      await acquireResource(audioSession.duckOtherAudio(trigger), () => (duckedTrigger = trigger));
    } catch (error) {
      await restoreOtherAudio();
      throw error;
    }
  }

  async function beginBackgroundSession(): Promise<void> {
    if (isBackgroundSessionActive) return;
    try {
      await acquireResource(audioSession.startBackgroundSession(), () => (isBackgroundSessionActive = true));
    } catch (error) {
      await endBackgroundSession();
      throw error;
    }
  }

  return {
    retainAudio(owner) {
      owners.add(owner);
    },
    releaseAudio(owner) {
      if (owners.delete(owner)) void enqueueTask(releaseUnusedResources);
    },
    duckOtherAudio: (trigger) => enqueueTask(() => duckOtherAudio(trigger)),
    startBackgroundSession() {
      isBackgroundSessionRequested = true;
      return enqueueTask(beginBackgroundSession);
    },
    stopBackgroundSession() {
      isBackgroundSessionRequested = false;
      void enqueueTask(releaseUnusedResources);
    },
  };
}
