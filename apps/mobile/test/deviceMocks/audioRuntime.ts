/** A mock of modules/audio-runtime: `jest.mock(".../modules/audio-runtime", () => require(".../audioRuntime"))`. */
import { Platform } from "react-native";

import {
  defineAsyncFunctions,
  defineEvents,
  phone,
  runOrDefer,
  setMusicState,
  startSystemTimer,
  systemEvents,
} from "./phone";

const FOCUS_CHANGE_BY_REQUEST_TYPE = { gain: -1, transient: -2, transientMayDuck: -3 };
const AUDIO_MANAGER_MODE_BY_CALL = { telephone: 2, voip: 3 };

const timeoutsByTimerId = new Map();
let lastTaskId = 0;

const iosAudioRuntime = {
  ...defineEvents(["onHeadphonesRemoved", "onInterruptionBegan"]),
  ...defineAsyncFunctions({
    // An inactive session reports the volume that it had when it was last active.
    getOutputVolumeAsync: () => (phone.ios.isSessionActive ? phone.volume : phone.ios.sessionVolume),
    beginBackgroundTaskAsync() {
      lastTaskId += 1;
      phone.ios.backgroundTaskIds.add(lastTaskId);
      return lastTaskId;
    },
    endBackgroundTaskAsync: (taskId: number) => void phone.ios.backgroundTaskIds.delete(taskId),
  }),
};

function setFocus(hasFocus: boolean) {
  phone.android.hasFocus = hasFocus;
  setMusicState(hasFocus ? "ducked" : "playing");
}

const androidAudioRuntime = {
  ...defineEvents(["onActivityDestroyed", "onAudioFocusChanged", "onHeadphonesRemoved", "onTimerElapsed"]),
  ...defineAsyncFunctions({
    getOutputVolumeAsync: () => phone.volume,
    getAudioManagerModeAsync: () => AUDIO_MANAGER_MODE_BY_CALL[phone.call] ?? 0,
    requestAudioFocusAsync() {
      const isGranted = phone.call !== "telephone" && (!phone.isScreenLocked || phone.android.isServiceRunning);
      if (isGranted) setFocus(true);
      return isGranted;
    },
    abandonAudioFocusAsync: () => setFocus(false),
    startWalkServiceAsync() {
      if (phone.isScreenLocked) throw new Error("A service cannot start from the background");
      if (phone.pedometer.permission !== "granted") throw new Error("A health service needs ACTIVITY_RECOGNITION");
      phone.android.isServiceRunning = true;
    },
    stopWalkServiceAsync() {
      phone.android.isServiceRunning = false;
    },
  }),
  startTimer(timerId: number, delayMs: number) {
    const timeout = startSystemTimer(delayMs, () => {
      const isInDeepSleep = phone.isScreenLocked && !phone.android.isServiceRunning;
      runOrDefer(() => phone.moduleEvents.emit("onTimerElapsed", { timerId }), isInDeepSleep);
    });
    timeoutsByTimerId.set(timerId, timeout);
  },
  cancelTimer: (timerId: number) => clearTimeout(timeoutsByTimerId.get(timerId)),
};

/** Android tells only the holder of audio focus. */
function loseFocus(requestType: keyof typeof FOCUS_CHANGE_BY_REQUEST_TYPE) {
  if (!phone.android.hasFocus) return;
  if (requestType === "gain") setFocus(false);
  phone.moduleEvents.emit("onAudioFocusChanged", { focusChange: FOCUS_CHANGE_BY_REQUEST_TYPE[requestType] });
}

systemEvents.on("audioFocusTaken", loseFocus);
systemEvents.on("callStarted", () => loseFocus("transient"));
systemEvents.on("audioSessionInterrupted", () => phone.moduleEvents.emit("onInterruptionBegan"));
systemEvents.on("headphonesRemoved", () => phone.moduleEvents.emit("onHeadphonesRemoved"));
systemEvents.on("activityDestroyed", () => {
  phone.android.isServiceRunning = false;
  phone.moduleEvents.emit("onActivityDestroyed");
});

function getPlatformModule<T>(platform: string, nativeModule: T): T {
  if (Platform.OS !== platform) throw new Error(`The ${platform} AudioRuntime does not exist on ${Platform.OS}`);
  return nativeModule;
}

export const getIosAudioRuntime = () => getPlatformModule("ios", iosAudioRuntime);
export const getAndroidAudioRuntime = () => getPlatformModule("android", androidAudioRuntime);
