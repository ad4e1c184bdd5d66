import { applyStepCount, type LocalDate } from "@lampway/core";

import { rejectOnTimeout } from "../async/timeout";
import type { CalendarController } from "../calendarController";
import type { ControllerContext } from "../context";
import type { PersistenceController } from "../persistenceController";
import type { TodayController } from "../todayController";
import { backfillPastDays } from "./backfill";
import { monitorSteps } from "./stepMonitor";
import { createTodayStepCounter } from "./todayStepCounter";

const STATUS_TIMEOUT_MS = 8_000;

export interface StepController {
  /** Reads the permission, today's steps and the past days' steps, and saves the result. */
  synchronizeSteps(): Promise<void>;
  /** The synchronization that ends onboarding. What steps taken earlier in the day unseal waits for a tap. */
  synchronizeInitialSteps(): Promise<void>;
  /** Reads today's steps for a walk that is about to run. What they unseal is left to that walk. */
  refreshTodaySteps(): Promise<void>;
  requestPermission(): Promise<void>;
  discardTracker(): void;
}

interface Dependencies {
  calendar: CalendarController;
  persistence: PersistenceController;
  today: TodayController;
}

export function createStepController(
  context: ControllerContext,
  { calendar, persistence, today }: Dependencies,
): StepController {
  const { services, stores } = context;
  const counter = createTodayStepCounter(context, commitTotal);
  let silentTaskCount = 0;

  function commitTotal(date: LocalDate, totalSteps: number): Promise<void> {
    // A walk reads its own quarters, and a paused walk reads none.
    const autoplay = silentTaskCount === 0 && stores.walks.getState().activeWalk === null;
    return today.updateToday((day) => (day.date === date ? applyStepCount(day, totalSteps) : day), { autoplay });
  }

  async function refreshStatus(): Promise<void> {
    try {
      const status = await rejectOnTimeout(services.stepSource.getStatus(), STATUS_TIMEOUT_MS, services.clock);
      stores.status.setState({ stepSourceStatus: status });
    } catch (error) {
      services.logger.logError("stepSource.getStatus", error);
    }
  }

  async function synchronizeSteps(): Promise<void> {
    counter.discardBaseline();
    await today.updateToday();
    if (!stores.settings.getState().onboarded) return;
    await refreshStatus();
    await counter.refreshTotal();
    await backfillPastDays(context, calendar);
    await persistence.saveNow();
  }

  async function runWithoutAutoplay(task: () => Promise<void>): Promise<void> {
    silentTaskCount += 1;
    await task();
    silentTaskCount -= 1;
  }

  async function requestPermission(): Promise<void> {
    await services.stepSource
      .requestPermission()
      .catch((error) => services.logger.logError("stepSource.requestPermission", error));
    await synchronizeSteps();
  }

  function pollSteps(): Promise<void> {
    const isStatusKnown = stores.status.getState().stepSourceStatus !== null;
    return isStatusKnown ? counter.refreshTotal() : synchronizeSteps();
  }

  monitorSteps(context, {
    onSubscribe: counter.discardBaseline,
    onCounterValue: (counterValue) => void counter.addCounterValue(counterValue),
    onPoll: () => void pollSteps(),
  });
  today.addCommitListener(({ hasDateChanged }) => {
    if (hasDateChanged) void backfillPastDays(context, calendar).then(persistence.saveNow);
  });

  return {
    synchronizeSteps,
    synchronizeInitialSteps: () => runWithoutAutoplay(synchronizeSteps),
    refreshTodaySteps: () => runWithoutAutoplay(counter.refreshTotal),
    requestPermission,
    discardTracker: counter.discardTracker,
  };
}
