import {
  applyBaselineHistory,
  applyCounterReading,
  applyHistoryTotal,
  createStepTracker,
  formatLocalDate,
  type CounterBaseline,
  type LocalDate,
  type StepTracker,
} from "@lampway/core";
import { startOfDay } from "date-fns/startOfDay";

import { selectDay } from "../../stores/daySelectors";
import type { ControllerContext } from "../context";
import { queryStepHistory } from "./stepHistory";

/** The tracker of one local day. A change of date or time zone moves `startMs` and replaces it. */
interface TrackedDay {
  date: LocalDate;
  startMs: number;
  tracker: StepTracker;
}

export interface TodayStepCounter {
  addCounterValue(counterValue: number): Promise<void>;
  /** Queries history where it is available, and commits the total in any case. */
  refreshTotal(): Promise<void>;
  discardBaseline(): void;
  discardTracker(): void;
}

/** Feeds the core step tracker from the device, and passes each resulting total to `commitTotal`. */
export function createTodayStepCounter(
  { services, stores }: ControllerContext,
  commitTotal: (date: LocalDate, totalSteps: number) => Promise<void>,
): TodayStepCounter {
  let trackedDay: TrackedDay | null = null;

  function hasHistory(): boolean {
    return stores.status.getState().stepSourceStatus === "available";
  }

  function getTrackedDay(): TrackedDay {
    const startMs = startOfDay(services.clock.getTimeMs()).getTime();
    if (trackedDay?.startMs !== startMs) {
      trackedDay = { date: formatLocalDate(startMs), startMs, tracker: createStepTracker(0) };
    }
    const storedSteps = selectDay(stores.days.getState(), trackedDay.date)?.steps ?? 0;
    trackedDay.tracker = applyHistoryTotal(trackedDay.tracker, storedSteps);
    return trackedDay;
  }

  function commitTrackedTotal(): Promise<void> {
    const { date, tracker } = getTrackedDay();
    return commitTotal(date, tracker.totalSteps);
  }

  async function queryBaseline(day: TrackedDay, baseline: CounterBaseline): Promise<void> {
    const stepCount = await queryStepHistory(services, day.startMs, baseline.timestampMs);
    if (stepCount === null || day.tracker.live?.baseline !== baseline) return;
    day.tracker = applyBaselineHistory(day.tracker, stepCount);
  }

  async function queryTotal(day: TrackedDay): Promise<void> {
    const stepCount = await queryStepHistory(services, day.startMs, services.clock.getTimeMs());
    if (stepCount !== null) day.tracker = applyHistoryTotal(day.tracker, stepCount);
  }

  async function refreshTotal(): Promise<void> {
    if (hasHistory()) {
      // The answers go to this object, so they have no effect if it has been replaced by the time they arrive.
      const day = getTrackedDay();
      const { live } = day.tracker;
      await Promise.all([queryTotal(day), live && queryBaseline(day, live.baseline)]);
    }
    await commitTrackedTotal();
  }

  function addCounterValue(counterValue: number): Promise<void> {
    const day = getTrackedDay();
    const previousBaseline = day.tracker.live?.baseline;
    const reading = { timestampMs: services.clock.getTimeMs(), counterValue };
    day.tracker = applyCounterReading(day.tracker, reading, hasHistory());
    const isNewBaseline = day.tracker.live?.baseline !== previousBaseline;
    return isNewBaseline ? refreshTotal() : commitTotal(day.date, day.tracker.totalSteps);
  }

  function discardBaseline(): void {
    // Without history, the counter's advance from the old baseline is the only record of steps taken in a pocket.
    if (trackedDay !== null && hasHistory()) trackedDay.tracker = createStepTracker(trackedDay.tracker.totalSteps);
  }

  function discardTracker(): void {
    trackedDay = null;
  }

  return { addCounterValue, refreshTotal, discardBaseline, discardTracker };
}
