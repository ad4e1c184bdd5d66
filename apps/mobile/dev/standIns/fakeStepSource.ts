import { isValidStepCount } from "@lampway/core";

import type { Clock } from "../../src/services/clock";
import { canCountSteps, type StepSource } from "../../src/services/stepSource";
import type { DeviceStore } from "./deviceState";
import { createEmitter } from "./emitter";

export interface FakeStepSource extends StepSource {
  /** Adds to history. Without `timestampMs` it is also a live reading now. */
  addSteps(stepCount: number, timestampMs?: number): void;
  /** Sets and reports the live counter without changing history, as a reboot or a sensor fault does. */
  emitCounterValue(counterValue: number): void;
  isWatched(): boolean;
}

export function createFakeStepSource(device: DeviceStore, clock: Clock): FakeStepSource {
  const counter = createEmitter<number>();

  function emitCounterValue(counterValue: number): void {
    if (Number.isSafeInteger(counterValue) && counterValue >= 0) device.setState({ counterValue });
    if (canCountSteps(device.getState().motionStatus)) counter.emit(counterValue);
  }

  return {
    historyDayCount: 7,
    walkPollIntervalMs: 2_000,
    getStatus: async () => device.getState().motionStatus,
    async requestPermission() {
      const { motionStatus, motionPromptResult } = device.getState();
      if (motionStatus === "undetermined") device.setState({ motionStatus: motionPromptResult });
    },
    async queryStepCount(startMs, endMs) {
      const { motionStatus, stepSamples } = device.getState();
      if (motionStatus !== "available") throw new Error(`Step history is unavailable with status "${motionStatus}"`);
      return stepSamples
        .filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs)
        .reduce((total, sample) => total + sample.stepCount, 0);
    },
    watchCounter: counter.addListener,
    addSteps(stepCount, timestampMs) {
      const { stepSamples, counterValue } = device.getState();
      // A count that nobody can walk is a faulty live reading, which history does not record.
      if (isValidStepCount(stepCount)) {
        device.setState({
          stepSamples: [...stepSamples, { timestampMs: timestampMs ?? clock.getTimeMs(), stepCount }],
        });
      }
      if (timestampMs === undefined) emitCounterValue(counterValue + stepCount);
    },
    emitCounterValue,
    isWatched: counter.hasListeners,
  };
}
