/** A mock of expo-audio: `jest.mock("expo-audio", () => require(".../expoAudio"))`. */
import { Platform } from "react-native";

import {
  defineAsyncFunctions,
  phone,
  recordEvent,
  setMusicState,
  startSystemTimer,
  systemEvents,
  throwIfFailing,
} from "./phone";

const CHIME_DURATION_MS = 1_200;
const OUTPUT_LATENCY_MS = 100;
const DEFAULT_MODE = {
  interruptionMode: Platform.OS === "ios" ? "mixWithOthers" : null,
  playsInSilentMode: Platform.OS === "android",
  shouldPlayInBackground: false,
};

/** The mode affects other audio only at activation. With no mode set, iOS stops other audio for good. */
function activateIosSession() {
  if (phone.ios.isSessionActive) return;
  phone.ios.isSessionActive = true;
  const interruptionMode = phone.audioMode?.interruptionMode ?? "doNotMix";
  if (interruptionMode === "doNotMix") setMusicState("stopped");
  if (interruptionMode === "duckOthers" && phone.music === "playing") setMusicState("ducked");
}

function deactivateIosSession() {
  if (phone.ios.isSessionActive) phone.ios.sessionVolume = phone.volume;
  phone.ios.isSessionActive = false;
  if (phone.music === "ducked") setMusicState("playing");
}

/** Jest gives every asset the same id, so a player that does not loop counts as the chime. */
class AudioPlayer {
  loop = false;
  isOutputRunning = false;
  wasInterrupted = false;
  statusListener = null;
  timeouts = [];

  constructor(private keepAudioSessionActive: boolean) {}

  addListener(_eventName: "playbackStatusUpdate", listener: (status) => void) {
    this.statusListener = listener;
  }

  play() {
    throwIfFailing("play");
    if (Platform.OS === "ios") activateIosSession();
    else if (phone.audioMode?.interruptionMode !== "mixWithOthers") setMusicState("stopped");
    this.setOutputRunning(true);
    if (this.loop) return;
    recordEvent("chime");
    this.timeouts.push(startSystemTimer(CHIME_DURATION_MS, () => this.finishPlayback()));
  }

  pause() {
    this.setOutputRunning(false);
    if (Platform.OS === "ios" && !this.keepAudioSessionActive) deactivateIosSession();
  }

  remove() {
    phone.players.delete(this);
  }

  release() {
    this.statusListener = null;
  }

  private finishPlayback() {
    this.pause();
    this.statusListener?.({ didJustFinish: true });
  }

  private setOutputRunning(isOutputRunning: boolean) {
    if (this.isOutputRunning && !isOutputRunning) phone.ios.busyUntilMs = Date.now() + OUTPUT_LATENCY_MS;
    this.timeouts.forEach(clearTimeout);
    this.timeouts = [startSystemTimer(OUTPUT_LATENCY_MS, () => (this.isOutputRunning = isOutputRunning))];
  }
}

export function createAudioPlayer(_source: number, { keepAudioSessionActive = false } = {}) {
  const player = new AudioPlayer(keepAudioSessionActive);
  phone.players.add(player);
  return player;
}

function listRunningPlayers() {
  return [...phone.players].filter((player) => player.isOutputRunning);
}

export const { setAudioModeAsync, setIsAudioActiveAsync } = defineAsyncFunctions({
  setAudioModeAsync(partialMode) {
    const mode = { ...DEFAULT_MODE, ...partialMode };
    const needsPlaybackCategory = mode.interruptionMode === "duckOthers" || mode.shouldPlayInBackground;
    if (Platform.OS === "ios" && needsPlaybackCategory && !mode.playsInSilentMode) {
      throw new Error("duckOthers and shouldPlayInBackground need playsInSilentMode");
    }
    if (Platform.OS === "android" && phone.call !== null) recordEvent("callMovedToSpeakerphone");
    phone.audioMode = mode;
  },
  setIsAudioActiveAsync(isActive: boolean) {
    if (isActive) return activateIosSession();
    if (listRunningPlayers().length > 0 || Date.now() < phone.ios.busyUntilMs) throw new Error("The session is busy");
    deactivateIosSession();
  },
});

systemEvents.on("screenLocked", () => {
  if (!phone.audioMode?.shouldPlayInBackground) listRunningPlayers().forEach((player) => player.pause());
});

systemEvents.on("headphonesRemoved", () => {
  if (Platform.OS === "ios") listRunningPlayers().forEach((player) => player.pause());
});

systemEvents.on("callStarted", () => {
  if (!phone.ios.isSessionActive) return;
  phone.ios.isInterrupted = true;
  for (const player of listRunningPlayers()) {
    player.wasInterrupted = true;
    player.pause();
  }
  deactivateIosSession();
  systemEvents.emit("audioSessionInterrupted");
});

// After an interruption, expo-audio activates the session and resumes its players, whatever the app did meanwhile.
systemEvents.on("callEnded", () => {
  if (!phone.ios.isInterrupted) return;
  phone.ios.isInterrupted = false;
  activateIosSession();
  [...phone.players].filter((player) => player.wasInterrupted).forEach((player) => player.play());
});
