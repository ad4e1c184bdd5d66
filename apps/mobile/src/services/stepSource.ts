import type { Unsubscribe } from "./subscription";

export type StepSourceStatus =
  /** Step history and the live counter both work. */
  | "available"
  /** Only the live counter works: Android without Google Play services. */
  | "liveOnly"
  /** The system's permission prompt has not been shown. */
  | "undetermined"
  | "denied"
  | "noSensor";

export interface StepSource {
  /** The number of days before today for which history can still hold steps. */
  historyDayCount: number;
  /** How often a guided walk queries history. Short where the live counter stops in the background. */
  walkPollIntervalMs: number;
  /** Never prompts. */
  getStatus(): Promise<StepSourceStatus>;
  requestPermission(): Promise<void>;
  /** Counts the steps in [startMs, endMs]. Call it only when the status is "available". */
  queryStepCount(startMs: number, endMs: number): Promise<number>;
  /** Reports a cumulative counter whose origin is arbitrary. */
  watchCounter(listener: (counterValue: number) => void): Unsubscribe;
}

export function canCountSteps(status: StepSourceStatus | null): boolean {
  return status === "available" || status === "liveOnly";
}
