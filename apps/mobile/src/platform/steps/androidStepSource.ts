import { getStepCounter } from "../../../modules/step-counter";
import type { Logger } from "../../services/services";
import type { StepSource } from "../../services/stepSource";
import { getPedometerStatus, requestMotionPermission } from "./pedometerAccess";

/** On Android, expo-sensors has no step history and stops its counter in the background. The local module has both. */
export function createAndroidStepSource(logger: Logger): StepSource {
  let isRecording = false;

  /** Returns whether Google Play services is recording step history. */
  async function startRecording(): Promise<boolean> {
    try {
      if (!(await getStepCounter().isRecordingAvailableAsync())) return false;
      await getStepCounter().subscribeRecordingAsync();
      return true;
    } catch (error) {
      logger.logError("subscribeRecording", error);
      return false;
    }
  }

  return {
    historyDayCount: 10,
    walkPollIntervalMs: 30_000,
    // Recording starts here, not in `requestPermission`, because system settings can also grant the permission.
    async getStatus() {
      const pedometerStatus = await getPedometerStatus();
      if (pedometerStatus !== "available") return pedometerStatus;
      isRecording ||= await startRecording();
      return isRecording ? "available" : "liveOnly";
    },
    requestPermission: requestMotionPermission,
    async queryStepCount(startMs, endMs) {
      if (endMs <= startMs) return 0;
      const { steps } = await getStepCounter().getStepCountAsync(startMs, endMs);
      return steps;
    },
    watchCounter(listener) {
      const subscription = getStepCounter().addListener("onCounterChanged", (event) => listener(event.counterValue));
      return () => subscription.remove();
    },
  };
}
