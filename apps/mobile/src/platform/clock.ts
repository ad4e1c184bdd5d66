import { Platform } from "react-native";

import { getAndroidAudioRuntime } from "../../modules/audio-runtime";
import type { CancelTimer, Clock } from "../services/clock";

// Every clock shares the native module, so timer ids are unique across clocks.
let lastTimerId = 0;

function startNativeTimer(delayMs: number, onElapsed: () => void): CancelTimer {
  const audioRuntime = getAndroidAudioRuntime();
  lastTimerId += 1;
  const timerId = lastTimerId;
  const subscription = audioRuntime.addListener("onTimerElapsed", (event) => {
    if (event.timerId !== timerId) return;
    subscription.remove();
    onElapsed();
  });
  audioRuntime.startTimer(timerId, delayMs);
  return () => {
    subscription.remove();
    audioRuntime.cancelTimer(timerId);
  };
}

function startJavaScriptTimer(delayMs: number, onElapsed: () => void): CancelTimer {
  // eslint-disable-next-line no-restricted-globals -- iOS runs JavaScript timers until it suspends the process.
  const timeout = setTimeout(onElapsed, delayMs);
  return () => clearTimeout(timeout);
}

export function createClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    startTimer: Platform.OS === "android" ? startNativeTimer : startJavaScriptTimer,
  };
}
