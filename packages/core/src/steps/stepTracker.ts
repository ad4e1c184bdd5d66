import { isValidStepCount } from "./stepCount";

const MAX_STEPS_PER_SECOND = 5;
/** The sensor reports steps in batches. */
const MAX_BATCH_STEPS = 60;
/** With step history available, a longer gap between readings is left to history. */
const MAX_TRUSTED_GAP_SECONDS = 10;

export interface CounterReading {
  timestampMs: number;
  /** Cumulative, from an arbitrary origin. */
  counterValue: number;
}

export interface CounterBaseline extends CounterReading {
  /** The day's steps up to and including `timestampMs`. */
  steps: number;
}

/**
 * Merges one day's step history with the live counter. History lags by an unknown time, so adding a live delta to a
 * refreshed history total would count steps twice. Only disjoint intervals are added: history up to the baseline, and
 * the counter after it.
 */
export interface StepTracker {
  totalSteps: number;
  live: { baseline: CounterBaseline; latestReading: CounterReading } | null;
}

export function createStepTracker(totalSteps: number): StepTracker {
  return { totalSteps, live: null };
}

function startBaseline({ totalSteps }: StepTracker, reading: CounterReading): StepTracker {
  return { totalSteps, live: { baseline: { ...reading, steps: totalSteps }, latestReading: reading } };
}

function addIntervals(tracker: StepTracker, baseline: CounterBaseline, latestReading: CounterReading): StepTracker {
  const impliedSteps = baseline.steps + latestReading.counterValue - baseline.counterValue;
  return { totalSteps: Math.max(tracker.totalSteps, impliedSteps), live: { baseline, latestReading } };
}

function isPlausibleDelta(previous: CounterReading, current: CounterReading, hasHistory: boolean): boolean {
  const stepDelta = current.counterValue - previous.counterValue;
  const elapsedSeconds = Math.max(current.timestampMs - previous.timestampMs, 0) / 1000;
  const trustedSeconds = hasHistory ? Math.min(elapsedSeconds, MAX_TRUSTED_GAP_SECONDS) : elapsedSeconds;
  return stepDelta >= 0 && stepDelta <= MAX_STEPS_PER_SECOND * trustedSeconds + MAX_BATCH_STEPS;
}

/** A first, decreasing or implausible reading adds no steps and becomes the new baseline. */
export function applyCounterReading(tracker: StepTracker, reading: CounterReading, hasHistory: boolean): StepTracker {
  if (!Number.isSafeInteger(reading.counterValue) || reading.counterValue < 0) return tracker;
  const { live } = tracker;
  if (live === null || !isPlausibleDelta(live.latestReading, reading, hasHistory)) {
    return startBaseline(tracker, reading);
  }
  const updatedTracker = addIntervals(tracker, live.baseline, reading);
  // A reading that is not after the baseline lies in the history interval, so the baseline moves to keep them disjoint.
  return reading.timestampMs > live.baseline.timestampMs ? updatedTracker : startBaseline(updatedTracker, reading);
}

/** Applies history's count from midnight to the baseline's timestamp. */
export function applyBaselineHistory(tracker: StepTracker, stepCount: number): StepTracker {
  const { live } = tracker;
  if (live === null || !isValidStepCount(stepCount) || stepCount <= live.baseline.steps) return tracker;
  return addIntervals(tracker, { ...live.baseline, steps: stepCount }, live.latestReading);
}

/** Applies history's count from midnight to now. */
export function applyHistoryTotal(tracker: StepTracker, stepCount: number): StepTracker {
  if (!isValidStepCount(stepCount) || stepCount <= tracker.totalSteps) return tracker;
  return { ...tracker, totalSteps: stepCount };
}
