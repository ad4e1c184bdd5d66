/** The operating system under the mocks of expo-audio, expo-sensors, expo-speech, AudioRuntime and StepCounter. */
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { SYSTEM_VOICES } from "./systemVoices";

const NATIVE_CALL_LATENCY_MS = 10;
const SETTLE_TIMEOUT_MS = 60_000;

function createPhoneState() {
  return {
    isScreenLocked: false,
    call: null as "telephone" | "voip" | null,
    volume: 0.5,
    /** The state of the user's music app. */
    music: "playing" as "playing" | "ducked" | "stopped",
    events: [] as { timestampMs: number; type: string }[],
    players: new Set(),
    voices: SYSTEM_VOICES,
    speech: { engine: Platform.OS === "android" ? "notStarted" : "ready", queue: [], startedUtterances: [] },
    pedometer: { hasSensor: true, permission: "granted", promptAnswer: "granted", samples: [] },
    ios: {
      isSessionActive: false,
      isInterrupted: false,
      busyUntilMs: 0,
      sessionVolume: 0.5,
      backgroundTaskIds: new Set(),
    },
    android: { hasPlayServices: true, recordingStartMs: null, hasFocus: false, isServiceRunning: false },
    /** Null until the app sets one. */
    audioMode: null,
    /** How many of the next calls of each native function reject. */
    failureCounts: {} as Record<string, number>,
    moduleEvents: new EventEmitter().setMaxListeners(0),
    deferredCallbacks: [] as (() => void)[],
  };
}

export const phone = createPhoneState();

/** Carries what happens on the phone to the mocks. It outlives `resetPhone`, as their subscriptions do. */
export const systemEvents = new EventEmitter();

let setSystemTimeout: typeof setTimeout;

/** A timer of the system, which runs in every state of the app. */
export function startSystemTimer(delayMs: number, callback: () => void) {
  return setSystemTimeout(callback, delayMs);
}

/** iOS suspends a background app that has neither a playing player nor a background task. */
function isProcessSuspended() {
  if (Platform.OS !== "ios" || !phone.isScreenLocked) return false;
  const isPlaying = [...phone.players].some((player) => player.isOutputRunning);
  return !(isPlaying && phone.audioMode?.shouldPlayInBackground) && phone.ios.backgroundTaskIds.size === 0;
}

/** A deferred callback runs when the screen is unlocked. */
export function runOrDefer(callback: () => void, isDeferred = isProcessSuspended()) {
  if (isDeferred) phone.deferredCallbacks.push(callback);
  else callback();
}

/** Also installs fake timers. Android stops JavaScript timers in the background, even under a foreground service. */
export function resetPhone(now = new Date(2027, 0, 9, 9)) {
  Object.assign(phone, createPhoneState());
  if (setSystemTimeout) globalThis.setTimeout = setSystemTimeout;
  jest.useFakeTimers({ now });
  setSystemTimeout = globalThis.setTimeout;
  const setJavaScriptTimeout = (callback, delayMs) =>
    startSystemTimer(delayMs, () =>
      runOrDefer(callback, Platform.OS === "android" ? phone.isScreenLocked : isProcessSuspended()),
    );
  globalThis.setTimeout = Object.assign(setJavaScriptTimeout, setSystemTimeout);
}

export function throwIfFailing(functionName: string) {
  if (!phone.failureCounts[functionName]) return;
  phone.failureCounts[functionName] -= 1;
  throw new Error(`${functionName} failed`);
}

/** Gives each function the latency of a native call, and the failures in `phone.failureCounts`. */
export function defineAsyncFunctions(implementations: Record<string, (...args) => unknown>) {
  const entries = Object.entries(implementations).map(([functionName, implementation]) => [
    functionName,
    async (...args) => {
      await new Promise<void>((resolve) => startSystemTimer(NATIVE_CALL_LATENCY_MS, () => runOrDefer(resolve)));
      throwIfFailing(functionName);
      return implementation(...args);
    },
  ]);
  return Object.fromEntries(entries);
}

export function defineEvents(eventNames: string[]) {
  function addListener(eventName: string, listener: (event) => void) {
    if (!eventNames.includes(eventName)) throw new Error(`Unknown eventName ${eventName}`);
    phone.moduleEvents.on(eventName, listener);
    return { remove: () => void phone.moduleEvents.off(eventName, listener) };
  }
  return { eventNames, addListener };
}

export function recordEvent(type: string) {
  phone.events.push({ timestampMs: Date.now(), type });
}

export function getEventTypes() {
  return phone.events.map((event) => event.type);
}

export function setMusicState(music: typeof phone.music) {
  if (music === phone.music) return;
  phone.music = music;
  recordEvent({ playing: "audioRestore", ducked: "audioDuck", stopped: "audioStop" }[music]);
}

/** Advances the fake timers until `promise` settles. */
export async function waitUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += NATIVE_CALL_LATENCY_MS) {
    if (elapsedMs > SETTLE_TIMEOUT_MS) throw new Error(`promise did not settle within ${SETTLE_TIMEOUT_MS} ms`);
    await jest.advanceTimersByTimeAsync(NATIVE_CALL_LATENCY_MS);
  }
  return promise;
}
