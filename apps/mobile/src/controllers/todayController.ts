import {
  applyGoal,
  applyMoodCheckIn,
  getGoalEffectiveDate,
  getUnsealedVerses,
  scheduleGoal,
  unsealPassedMilestones,
  type DayRecord,
  type MoodCheckIn,
  type UnsealedVerse,
} from "@lampway/core";

import { canCountSteps } from "../services/stepSource";
import { selectToday } from "../stores/daySelectors";
import { putDay } from "../stores/dayStore";
import { getMilestoneTier, getSelectionContext, selectIsWalkRunning } from "../stores/storeQueries";
import { createSerialQueue } from "./async/serialQueue";
import type { CalendarController } from "./calendarController";
import type { ControllerContext } from "./context";
import type { HydrationController } from "./hydrationController";
import type { PersistenceController } from "./persistenceController";

type DayUpdate = (today: DayRecord) => DayRecord;

interface UpdateOptions {
  /** Whether the milestones that the update itself passes are read without a tap. */
  autoplay: boolean;
}

export interface DayCommit {
  today: DayRecord;
  newlyUnsealedVerses: readonly UnsealedVerse[];
  hasDateChanged: boolean;
}

type CommitListener = (commit: DayCommit) => void;

export interface TodayController {
  /**
   * The one path for steps, moods, goals and tier changes. It waits for hydration, rolls the date over, applies
   * `update`, unseals, persists, and only then calls the commit listeners. Calls are serialized and never reject.
   */
  updateToday(update?: DayUpdate, options?: UpdateOptions): Promise<void>;
  saveMood(checkIn: MoodCheckIn): Promise<void>;
  saveGoal(goalSteps: number): Promise<void>;
  addCommitListener(listener: CommitListener): void;
}

interface Dependencies {
  hydration: HydrationController;
  calendar: CalendarController;
  persistence: PersistenceController;
}

export function createTodayController(
  { services, stores }: ControllerContext,
  { hydration, calendar, persistence }: Dependencies,
): TodayController {
  const enqueueTask = createSerialQueue();
  const listeners: CommitListener[] = [];

  function unsealMilestones(day: DayRecord, autoplayPending: boolean): DayRecord {
    if (!canCountSteps(stores.status.getState().stepSourceStatus)) return day;
    const tier = getMilestoneTier(stores.entitlement.getState().tier, selectIsWalkRunning(stores.walks.getState()));
    return unsealPassedMilestones(day, { tier, nowMs: services.clock.getTimeMs(), autoplayPending });
  }

  async function commitUpdate(update: DayUpdate, { autoplay }: UpdateOptions): Promise<void> {
    if (!(await hydration.ensureHydrated())) return;
    const hasDateChanged = await calendar.applyCurrentTime();
    const previousDay = selectToday(stores.days.getState());
    if (previousDay === null) return;

    // Milestones passed before this update, such as those that an upgrade unlocks, wait for a tap.
    const updatedDay = unsealMilestones(update(unsealMilestones(previousDay, false)), autoplay);
    const newlyUnsealedVerses = getUnsealedVerses(updatedDay).filter(
      ({ index }) => previousDay.milestones[index - 1]?.unsealedAt === null,
    );
    if (updatedDay !== previousDay) {
      putDay(stores.days, updatedDay);
      persistence.scheduleSave();
    }
    if (hasDateChanged || newlyUnsealedVerses.length > 0 || updatedDay.goalMet !== previousDay.goalMet) {
      await persistence.saveNow();
    }

    // A reset can complete during the save.
    const today = selectToday(stores.days.getState());
    if (today !== null) listeners.forEach((listener) => listener({ today, newlyUnsealedVerses, hasDateChanged }));
  }

  function updateToday(update: DayUpdate = (day) => day, options: UpdateOptions = { autoplay: false }): Promise<void> {
    return enqueueTask(() => commitUpdate(update, options)).catch((error) =>
      services.logger.logError("updateToday", error),
    );
  }

  async function saveMood(checkIn: MoodCheckIn): Promise<void> {
    await updateToday((today) => applyMoodCheckIn(today, checkIn, getSelectionContext(stores, services.random)));
    await persistence.saveNow();
  }

  async function saveGoal(goalSteps: number): Promise<void> {
    await updateToday((today) => {
      stores.settings.setState((settings) => scheduleGoal(settings, goalSteps, getGoalEffectiveDate(today)));
      return applyGoal(today, goalSteps);
    });
    await persistence.saveNow();
  }

  return { updateToday, saveMood, saveGoal, addCommitListener: (listener) => void listeners.push(listener) };
}
