/** What a user or the system does to the mock phone. */
import { phone, systemEvents } from "./phone";

const STEPS_PER_SECOND = 2;

export function lockScreen() {
  phone.isScreenLocked = true;
  systemEvents.emit("screenLocked");
}

export function unlockScreen() {
  phone.isScreenLocked = false;
  phone.deferredCallbacks.splice(0).forEach((callback) => callback());
}

export function addSteps(stepCount: number) {
  phone.pedometer.samples.push({ timestampMs: Date.now(), stepCount });
  systemEvents.emit("stepsTaken");
}

/** Advances the fake timers while it adds `stepCount` at a walking pace. */
export async function walkSteps(stepCount: number) {
  for (let remainingSteps = stepCount; remainingSteps > 0; remainingSteps -= STEPS_PER_SECOND) {
    await jest.advanceTimersByTimeAsync(1_000);
    addSteps(Math.min(remainingSteps, STEPS_PER_SECOND));
  }
}

export function startCall(call: "telephone" | "voip" = "telephone") {
  phone.call = call;
  systemEvents.emit("callStarted");
}

export function endCall() {
  phone.call = null;
  systemEvents.emit("callEnded");
}

export function removeHeadphones() {
  systemEvents.emit("headphonesRemoved");
}

/** Android: another app requests audio focus. */
export function takeAudioFocus(requestType: "gain" | "transient" | "transientMayDuck") {
  systemEvents.emit("audioFocusTaken", requestType);
}

/** Android: the user swipes the app away, and its process survives. */
export function destroyActivity() {
  systemEvents.emit("activityDestroyed");
}
