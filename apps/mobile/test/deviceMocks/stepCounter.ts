/** A mock of modules/step-counter: `jest.mock(".../modules/step-counter", () => require(".../stepCounter"))`. */
import { Platform } from "react-native";

import { defineAsyncFunctions, defineEvents, phone, startSystemTimer, systemEvents } from "./phone";
import { countSteps } from "./stepSamples";

const HISTORY_LAG_MS = 60_000;
const INITIAL_COUNTER_VALUE = 70_000;

const { eventNames, addListener } = defineEvents(["onCounterChanged"]);

function emitCounterValue() {
  const canReadSensor = !phone.isScreenLocked || phone.android.isServiceRunning;
  if (!canReadSensor || phone.pedometer.permission !== "granted") return;
  phone.moduleEvents.emit("onCounterChanged", { counterValue: INITIAL_COUNTER_VALUE + countSteps() });
}

systemEvents.on("stepsTaken", emitCounterValue);

const stepCounter = {
  eventNames,
  addListener(eventName: string, listener: (event) => void) {
    startSystemTimer(0, emitCounterValue);
    return addListener(eventName, listener);
  },
  ...defineAsyncFunctions({
    isRecordingAvailableAsync: () => phone.android.hasPlayServices,
    subscribeRecordingAsync() {
      if (!phone.android.hasPlayServices) throw new Error("Google Play services is missing");
      if (phone.pedometer.permission !== "granted") throw new Error("ACTIVITY_RECOGNITION is not granted");
      phone.android.recordingStartMs ??= Date.now();
    },
    getStepCountAsync(startMs: number, endMs: number) {
      const { recordingStartMs } = phone.android;
      if (recordingStartMs === null) throw new Error("There is no recording subscription");
      if (endMs <= startMs) throw new Error("endMs must be greater than startMs");
      return { steps: countSteps({ startMs: Math.max(startMs, recordingStartMs), endMs, lagMs: HISTORY_LAG_MS }) };
    },
  }),
};

export function getStepCounter() {
  if (Platform.OS !== "android") throw new Error(`StepCounter does not exist on ${Platform.OS}`);
  return stepCounter;
}
