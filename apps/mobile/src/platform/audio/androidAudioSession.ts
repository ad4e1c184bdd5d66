import { setAudioModeAsync } from "expo-audio";

import { getAndroidAudioRuntime } from "../../../modules/audio-runtime";
import type { AudioSession } from "../../services/audioSession";
import type { CancelTimer, Clock } from "../../services/clock";
import type { Logger } from "../../services/services";
import { BACKGROUND_MODE } from "./audioModes";
import { createChime } from "./chime";
import { createInterruptionEmitter } from "./interruptionEmitter";

// Constants of android.media.AudioManager.
const AUDIOFOCUS_LOSS = -1;
const AUDIOFOCUS_LOSS_TRANSIENT = -2;
const MODE_NORMAL = 0;

const CALL_POLL_INTERVAL_MS = 1_000;

/** expo-speech requests no audio focus, and expo-audio abandons it when the chime ends, so the local module holds it. */
export function createAndroidAudioSession(clock: Clock, logger: Logger): AudioSession {
  const interruptions = createInterruptionEmitter(() => {
    const audioRuntime = getAndroidAudioRuntime();
    return [
      audioRuntime.addListener("onAudioFocusChanged", ({ focusChange }) => handleFocusChange(focusChange)),
      audioRuntime.addListener("onHeadphonesRemoved", () => interruptions.emit("headphonesRemoved")),
      // The process can outlive its activity, but the speech engine cannot.
      audioRuntime.addListener("onActivityDestroyed", () => interruptions.emit("interruption")),
    ];
  });
  let hasFocus = false;
  let hasBackgroundSession = false;
  let isAudioModeSet = false;
  let cancelCallPoll: CancelTimer | undefined;

  /** A refusal is also an interruption, so that a walk pauses instead of skipping its verse. */
  async function requestFocus(): Promise<void> {
    if (await getAndroidAudioRuntime().requestAudioFocusAsync()) return;
    interruptions.emit("interruption");
    throw new Error("Audio focus was refused");
  }

  function handleFocusChange(focusChange: number): void {
    if (!hasFocus) return;
    if (focusChange === AUDIOFOCUS_LOSS && hasBackgroundSession) {
      // The user started music during a verse. A walk plays over that music too.
      requestFocus().catch((error: unknown) => logger.logError("requestAudioFocus", error));
    } else if (focusChange === AUDIOFOCUS_LOSS || focusChange === AUDIOFOCUS_LOSS_TRANSIENT) {
      interruptions.emit("interruption");
    }
  }

  /** Every other mode is a ringing or connected call, by telephone or VoIP. Reading it needs no permission. */
  async function detectCall(): Promise<boolean> {
    const isInCall = (await getAndroidAudioRuntime().getAudioManagerModeAsync()) !== MODE_NORMAL;
    if (isInCall) interruptions.emit("interruption");
    return isInCall;
  }

  /** Between verses no focus is held, so no focus loss reports a call. A mode listener needs API 31. */
  function pollForCall(): void {
    cancelCallPoll = clock.startTimer(CALL_POLL_INTERVAL_MS, pollForCall);
    detectCall().catch((error: unknown) => logger.logError("detectCall", error));
  }

  return {
    ...createChime(clock),
    getOutputVolume: () => getAndroidAudioRuntime().getOutputVolumeAsync(),
    async duckOtherAudio() {
      // A VoIP call does not refuse focus, and `setAudioModeAsync` would switch a call to the speakerphone.
      if (await detectCall()) throw new Error("A call is in progress");
      // With no mode set, the chime's player would request its own focus, which pauses other audio.
      if (!isAudioModeSet) await setAudioModeAsync(BACKGROUND_MODE);
      isAudioModeSet = true;
      await requestFocus();
      hasFocus = true;
    },
    restoreOtherAudio() {
      hasFocus = false;
      return getAndroidAudioRuntime().abandonAudioFocusAsync();
    },
    async startBackgroundSession() {
      await getAndroidAudioRuntime().startWalkServiceAsync();
      hasBackgroundSession = true;
      pollForCall();
    },
    stopBackgroundSession() {
      hasBackgroundSession = false;
      cancelCallPoll?.();
      return getAndroidAudioRuntime().stopWalkServiceAsync();
    },
    addInterruptionListener: interruptions.addListener,
  };
}
