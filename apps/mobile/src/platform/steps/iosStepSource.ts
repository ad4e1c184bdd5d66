import { Pedometer } from "expo-sensors";

import type { StepSource } from "../../services/stepSource";
import { getPedometerStatus, requestMotionPermission } from "./pedometerAccess";

export function createIosStepSource(): StepSource {
  return {
    historyDayCount: 7,
    // `watchStepCount` stops in the background, so a walk gets its steps from history alone.
    walkPollIntervalMs: 2_000,
    getStatus: getPedometerStatus,
    requestPermission: requestMotionPermission,
    async queryStepCount(startMs, endMs) {
      if (endMs <= startMs) return 0;
      const { steps } = await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs));
      return steps;
    },
    watchCounter(listener) {
      const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
      return () => subscription.remove();
    },
  };
}
