/** A mock of expo-sensors: `jest.mock("expo-sensors", () => require(".../expoSensors"))`. */
import { Platform } from "react-native";

import { defineAsyncFunctions, defineEvents, phone, systemEvents } from "./phone";
import { countSteps } from "./stepSamples";

const HISTORY_LAG_MS = 3_000;

const { addListener } = defineEvents(["pedometerUpdate"]);

// Neither background audio nor a foreground service keeps these events running.
systemEvents.on("stepsTaken", () => {
  if (!phone.isScreenLocked && phone.pedometer.permission === "granted") phone.moduleEvents.emit("pedometerUpdate");
});

export const Pedometer = {
  ...defineAsyncFunctions({
    isAvailableAsync: () => phone.pedometer.hasSensor,
    getPermissionsAsync: () => ({ status: phone.pedometer.permission }),
    requestPermissionsAsync() {
      if (phone.pedometer.permission === "undetermined") phone.pedometer.permission = phone.pedometer.promptAnswer;
      return { status: phone.pedometer.permission };
    },
    getStepCountAsync(start: Date, end: Date) {
      if (start > end) throw new Error("start is after end");
      if (Platform.OS === "android") throw new Error("getStepCountAsync is not supported on Android");
      if (phone.pedometer.permission !== "granted") throw new Error("The motion permission is not granted");
      return { steps: countSteps({ startMs: start.getTime(), endMs: end.getTime(), lagMs: HISTORY_LAG_MS }) };
    },
  }),

  /** Counts from the subscription. On Android the first event is always 1. */
  watchStepCount(listener: (result: { steps: number }) => void) {
    let originSteps = Platform.OS === "ios" ? countSteps() : null;
    return addListener("pedometerUpdate", () => {
      originSteps ??= countSteps() - 1;
      listener({ steps: countSteps() - originSteps });
    });
  },
};
